import { StyleSheet, View } from "react-native";

import { useMediaUrl } from "../../hooks/useMediaUrl";
import { useThemedStyles } from "../../hooks/useThemedStyles";
import Badge from "../ui/Badge";
import CoverImage from "../ui/CoverImage";

const COVER_HEIGHT = 112;

/**
 * @param {object} props
 * @param {import("../../services/api/schema").RestaurantSummary} props.restaurant
 * @param {number} props.bonusPercent
 */
export default function IncentiveCover({ restaurant, bonusPercent }) {
	const styles = useThemedStyles(createStyleSheet);
	const photoUrl = useMediaUrl(restaurant.photo?.headerPath);

	return (
		<View>
			<CoverImage
				seed={restaurant.id}
				uri={photoUrl}
				cuisineId={restaurant.cuisines[0]}
				height={COVER_HEIGHT}
			/>
			<Badge tone="overlay" icon="briefcase" label={`+${bonusPercent}%`} style={styles.badge} />
		</View>
	);
}

function createStyleSheet({ spacing }) {
	return StyleSheet.create({
		badge: { position: "absolute", top: spacing.md, left: spacing.md },
	});
}
