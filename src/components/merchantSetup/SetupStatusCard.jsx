import { StyleSheet, View } from "react-native";

import { useMediaUrl } from "../../hooks/useMediaUrl";
import { useThemedStyles } from "../../hooks/useThemedStyles";
import AppText from "../ui/AppText";
import Card from "../ui/Card";
import CoverImage from "../ui/CoverImage";

/**
 * A restaurant's cover above the state of its setup.
 *
 * @param {object} props
 * @param {import("../../services/api/schema").MerchantRestaurantResponse} props.restaurant
 * @param {string} props.title
 * @param {string} props.message
 */
export default function SetupStatusCard({ restaurant, title, message, children }) {
	const styles = useThemedStyles(createStyleSheet);
	const photoUrl = useMediaUrl(restaurant.photo?.headerPath);

	return (
		<Card isPadded={false} style={styles.card}>
			<CoverImage seed={restaurant.id} uri={photoUrl} cuisineId={restaurant.cuisines[0]} />
			<View style={styles.content}>
				<AppText role="heading" variant="title">
					{title}
				</AppText>
				<AppText color="textSecondary">{message}</AppText>
				{children}
			</View>
		</Card>
	);
}

function createStyleSheet({ radii, spacing }) {
	return StyleSheet.create({
		card: { marginTop: spacing.sm, borderRadius: radii.hero },
		content: { gap: spacing.md, padding: spacing.xl },
	});
}
