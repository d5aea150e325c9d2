import { StyleSheet, View } from "react-native";

import { useThemedStyles } from "../../hooks/useThemedStyles";
import { getStampBadge } from "../../utils/getStampBadge";
import BonusBadge from "../perks/BonusBadge";
import Badge from "../ui/Badge";

/**
 * @param {object} props
 * @param {import("../../services/api/schema").RestaurantListItem} props.restaurant
 * @param {boolean} [props.isCompact] Omits the badge of an empty stamp card.
 */
export default function RestaurantBadges({ restaurant, isCompact = false }) {
	const styles = useThemedStyles(createStyleSheet);
	const { isNew, bonusPercent, stamps, rewardsAvailable } = restaurant;
	const isStampCardEmpty = stamps === 0 && rewardsAvailable === 0;
	const stampBadge = isCompact && isStampCardEmpty ? null : getStampBadge(restaurant);

	return (
		<View style={styles.badges}>
			{isNew && <Badge tone="info" icon="sparkles" label="New" />}
			{bonusPercent > 0 && <BonusBadge bonusPercent={bonusPercent} />}
			{stampBadge && (
				<View role="img" aria-label={stampBadge.description}>
					<Badge tone={stampBadge.tone} icon={stampBadge.icon} label={stampBadge.label} />
				</View>
			)}
		</View>
	);
}

function createStyleSheet({ spacing }) {
	return StyleSheet.create({
		badges: { flexDirection: "row", flexShrink: 1, flexWrap: "wrap", gap: spacing.xs },
	});
}
