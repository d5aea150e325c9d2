import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import { getCuisine } from "../../constants/cuisines";
import { useMediaUrl } from "../../hooks/useMediaUrl";
import { useThemedStyles } from "../../hooks/useThemedStyles";
import { splitAddress } from "../../utils/geocodeResults";
import AppText from "../ui/AppText";
import Badge from "../ui/Badge";
import Card from "../ui/Card";
import CoverImage from "../ui/CoverImage";

/** @param {{restaurant: import("../../services/api/schema").MerchantRestaurantResponse}} props */
export default function RestaurantPreviewCard({ restaurant }) {
	const navigation = useNavigation();
	const styles = useThemedStyles(createStyleSheet);
	const { id, name, cuisines, address, photo, prepMinutesDefault } = restaurant;
	const photoUrl = useMediaUrl(photo?.headerPath);

	return (
		<Card isPadded={false} onPress={() => navigation.navigate("Restaurant", { restaurantId: id })}>
			<CoverImage seed={id} uri={photoUrl} cuisineId={cuisines[0]} />
			<View style={styles.details}>
				<AppText variant="subheading">{name}</AppText>
				<AppText
					variant="caption"
					color="textSecondary"
				>{`${getCuisine(cuisines[0]).label} · ${splitAddress(address).firstLine}`}</AppText>
				<AppText variant="captionStrong" color="accent">
					View as a customer
				</AppText>
			</View>
			<Badge
				tone="overlay"
				icon="time-outline"
				label={`Ready in ${prepMinutesDefault} min`}
				style={styles.prepBadge}
			/>
		</Card>
	);
}

function createStyleSheet({ spacing }) {
	return StyleSheet.create({
		details: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
		prepBadge: { position: "absolute", top: spacing.md, left: spacing.md },
	});
}
