import { StyleSheet, View } from "react-native";

import { getCuisine } from "../../constants/cuisines";
import { useNow } from "../../hooks/useNow";
import { useThemedStyles } from "../../hooks/useThemedStyles";
import { formatDistance } from "../../utils/distance";
import { getStampBadge } from "../../utils/getStampBadge";
import { getOpeningStatus } from "../../utils/openingStatus";
import BonusBadge from "../perks/BonusBadge";
import AppText from "../ui/AppText";
import Badge from "../ui/Badge";

const STATUS_INTERVAL_MS = 60_000;

/**
 * A restaurant's name and badges above its cuisine, distance and opening status.
 *
 * @param {object} props
 * @param {import("../../services/api/schema").RestaurantListItem} props.restaurant
 * @param {boolean} [props.hasOpeningStatus]
 */
export default function RestaurantSummary({ restaurant, hasOpeningStatus = true, style }) {
	const styles = useThemedStyles(createStyleSheet);
	const { name, cuisines, distanceMeters, isNew, bonusPercent } = restaurant;
	const openingStatus = getOpeningStatus(restaurant, useNow(STATUS_INTERVAL_MS));
	const stampBadge = getStampBadge(restaurant);

	return (
		<View style={[styles.summary, style]}>
			<View style={styles.titleRow}>
				<AppText variant="subheading" numberOfLines={2} style={styles.name}>
					{name}
				</AppText>
				<View style={styles.badges}>
					{isNew && <Badge tone="info" icon="sparkles" label="New" />}
					{bonusPercent > 0 && <BonusBadge bonusPercent={bonusPercent} />}
					{stampBadge && (
						<View role="img" aria-label={stampBadge.description}>
							<Badge tone={stampBadge.tone} icon={stampBadge.icon} label={stampBadge.label} />
						</View>
					)}
				</View>
			</View>
			<View style={styles.details}>
				<AppText variant="caption" color="textSecondary">
					{getCuisine(cuisines[0]).label} · {formatDistance(distanceMeters)}
					{hasOpeningStatus && " · "}
				</AppText>
				{hasOpeningStatus && (
					<AppText variant="caption" color={openingStatus.color}>
						{openingStatus.label}
					</AppText>
				)}
			</View>
		</View>
	);
}

function createStyleSheet({ spacing }) {
	return StyleSheet.create({
		summary: { gap: spacing.xs },
		titleRow: {
			flexDirection: "row",
			flexWrap: "wrap",
			alignItems: "center",
			gap: spacing.xs,
		},
		badges: { flexDirection: "row", flexShrink: 1, flexWrap: "wrap", gap: spacing.xs },
		// Separate texts, so that the opening status wraps as a whole.
		details: { flexDirection: "row", flexWrap: "wrap" },
		name: { flexGrow: 1, flexShrink: 1 },
	});
}
