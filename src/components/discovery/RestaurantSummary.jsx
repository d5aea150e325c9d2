import { StyleSheet, View } from "react-native";

import { getCuisine } from "../../constants/cuisines";
import { useNow } from "../../hooks/useNow";
import { useThemedStyles } from "../../hooks/useThemedStyles";
import { formatDistance } from "../../utils/distance";
import { getOpeningStatus } from "../../utils/openingStatus";
import { MINUTE_MS } from "../../utils/time";
import AppText from "../ui/AppText";

/**
 * A restaurant's name and badges above its cuisine, distance and opening status.
 *
 * @param {object} props
 * @param {import("../../services/api/schema").RestaurantListItem} props.restaurant
 * @param {import("react").ReactNode} [props.badges]
 * @param {boolean} [props.hasOpeningStatus]
 */
export default function RestaurantSummary({ restaurant, badges, hasOpeningStatus = true, style }) {
	const styles = useThemedStyles(createStyleSheet);
	const { name, cuisines, distanceMeters } = restaurant;
	const openingStatus = getOpeningStatus(restaurant, useNow(MINUTE_MS));

	return (
		<View style={[styles.summary, style]}>
			<View style={styles.titleRow}>
				<AppText variant="subheading" numberOfLines={2} style={styles.name}>
					{name}
				</AppText>
				{badges}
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
		// Separate texts, so that the opening status wraps as a whole.
		details: { flexDirection: "row", flexWrap: "wrap" },
		name: { flexGrow: 1, flexShrink: 1 },
	});
}
