import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { StyleSheet, View } from "react-native";

import { useMediaUrl } from "../../hooks/useMediaUrl";
import { useThemedStyles } from "../../hooks/useThemedStyles";
import FavoriteButton from "../restaurant/FavoriteButton";
import AppText from "../ui/AppText";
import Badge from "../ui/Badge";
import Card from "../ui/Card";
import CoverImage from "../ui/CoverImage";
import Icon from "../ui/Icon";
import RestaurantBadges from "./RestaurantBadges";
import RestaurantSummary from "./RestaurantSummary";

export const COVER_HEIGHT = 150;

/**
 * @param {object} props
 * @param {import("../../services/api/schema").RestaurantListItem} props.restaurant
 */
function RestaurantCard({ restaurant }) {
	const navigation = useNavigation();
	const styles = useThemedStyles(createStyleSheet);
	const { id, cuisines, isOpen, photo, prepMinutesDefault } = restaurant;
	const photoUrl = useMediaUrl(photo?.headerPath);

	return (
		<View>
			<Card
				testID="restaurant-card"
				isPadded={false}
				onPress={() => navigation.navigate("Restaurant", { restaurantId: id })}
			>
				<CoverImage seed={id} uri={photoUrl} cuisineId={cuisines[0]} height={COVER_HEIGHT} />
				<RestaurantSummary
					restaurant={restaurant}
					badges={<RestaurantBadges restaurant={restaurant} />}
					style={styles.summary}
				/>
				{/* Drawn over the cover, but last, so that screen readers start with the name. */}
				{restaurant.unavailableReason ? (
					<View style={styles.unavailableOverlay}>
						<Icon name={isOpen ? "pause-circle" : "moon"} size={24} color="onOverlay" />
						<AppText variant="bodyStrong" color="onOverlay">
							{isOpen ? "Unavailable right now" : "Closed"}
						</AppText>
					</View>
				) : (
					<Badge
						tone="overlay"
						icon="time-outline"
						label={`Ready in ${prepMinutesDefault} min`}
						style={styles.prepBadge}
					/>
				)}
			</Card>
			{/* A sibling of the card, because screen readers can't reach a control inside a button. */}
			<View style={styles.favoriteButton}>
				<FavoriteButton restaurant={restaurant} variant="overlay" />
			</View>
		</View>
	);
}

export default memo(RestaurantCard);

function createStyleSheet({ colors, spacing }) {
	return StyleSheet.create({
		summary: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
		favoriteButton: { position: "absolute", top: spacing.sm, right: spacing.sm },
		prepBadge: { position: "absolute", top: spacing.md, left: spacing.md },
		unavailableOverlay: {
			position: "absolute",
			top: 0,
			right: 0,
			left: 0,
			alignItems: "center",
			justifyContent: "center",
			gap: spacing.xs,
			height: COVER_HEIGHT,
			backgroundColor: colors.overlay,
		},
	});
}
