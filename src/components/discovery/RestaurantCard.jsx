import { memo } from "react";
import { StyleSheet, View } from "react-native";

import { getCuisine } from "../../constants/cuisines";
import { useMediaUrl } from "../../hooks/useMediaUrl";
import { useNow } from "../../hooks/useNow";
import { useThemedStyles } from "../../hooks/useThemedStyles";
import { formatDistance } from "../../utils/distance";
import { getOpeningStatus } from "../../utils/openingStatus";
import AppText from "../ui/AppText";
import Badge from "../ui/Badge";
import Card from "../ui/Card";
import CoverImage from "../ui/CoverImage";
import Icon from "../ui/Icon";

export const COVER_HEIGHT = 150;
const STATUS_INTERVAL_MS = 60_000;

/**
 * @param {object} props
 * @param {import("../../services/api/schema").RestaurantListItem} props.restaurant
 * @param {(restaurantId: string) => void} props.onPress
 */
function RestaurantCard({ restaurant, onPress }) {
	const styles = useThemedStyles(createStyleSheet);
	const { id, name, cuisines, distanceMeters, isOpen, photo, prepMinutesDefault } = restaurant;
	const photoUrl = useMediaUrl(photo?.headerPath);

	return (
		<Card testID="restaurant-card" isPadded={false} onPress={() => onPress(id)}>
			<CoverImage seed={id} uri={photoUrl} cuisineId={cuisines[0]} height={COVER_HEIGHT} />
			<View style={styles.details}>
				<AppText variant="subheading" numberOfLines={2}>
					{name}
				</AppText>
				<AppText variant="caption" color="textSecondary">
					{`${getCuisine(cuisines[0]).label} · ${formatDistance(distanceMeters)} · `}
					<OpeningStatusText restaurant={restaurant} />
				</AppText>
			</View>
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
	);
}

export default memo(RestaurantCard);

function OpeningStatusText({ restaurant }) {
	const { label, color } = getOpeningStatus(restaurant, useNow(STATUS_INTERVAL_MS));

	return (
		<AppText variant="caption" color={color}>
			{label}
		</AppText>
	);
}

function createStyleSheet({ colors, spacing }) {
	return StyleSheet.create({
		details: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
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
