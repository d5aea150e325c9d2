import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { useNow } from "../../hooks/useNow";
import { useThemedStyles } from "../../hooks/useThemedStyles";
import { splitAddress } from "../../utils/geocodeResults";
import { getOpeningStatus } from "../../utils/openingStatus";
import { MINUTE_MS } from "../../utils/time";
import AppPressable from "../ui/AppPressable";
import AppText from "../ui/AppText";
import Icon from "../ui/Icon";
import RestaurantInfoSheet from "./RestaurantInfoSheet";

/**
 * The prep time, street and opening status. A press opens the weekly hours and the map.
 *
 * @param {{restaurant: import("../../services/api/schema").RestaurantResponse}} props
 */
export default function RestaurantInfoButton({ restaurant }) {
	const { address, prepMinutesDefault, unavailableReason } = restaurant;
	const styles = useThemedStyles(createStyleSheet);
	const now = useNow(MINUTE_MS);
	const [isSheetVisible, setIsSheetVisible] = useState(false);
	const status = getOpeningStatus(restaurant, now);
	const prepLabel = `${unavailableReason ? "Usually ready" : "Ready"} in ${prepMinutesDefault} min`;
	const street = splitAddress(address).firstLine;

	return (
		<>
			<AppPressable
				aria-label={`${prepLabel}, ${street}, ${status.label}. Hours and map`}
				onPress={() => setIsSheetVisible(true)}
				style={styles.button}
			>
				<View style={styles.detailsRow}>
					<AppText variant="caption" color="textSecondary">{`${prepLabel} · `}</AppText>
					<AppText variant="caption" color="textSecondary" numberOfLines={1}>
						{street}
					</AppText>
				</View>
				<View style={styles.statusRow}>
					<AppText variant="captionStrong" color={status.color} style={styles.status}>
						{status.label}
					</AppText>
					<Icon name="chevron-down" size={14} color={status.color} />
				</View>
			</AppPressable>
			<RestaurantInfoSheet
				restaurant={restaurant}
				now={now}
				isVisible={isSheetVisible}
				onClose={() => setIsSheetVisible(false)}
			/>
		</>
	);
}

function createStyleSheet({ sizes, spacing }) {
	return StyleSheet.create({
		button: { flex: 1, justifyContent: "center", gap: 2, minHeight: sizes.touchTarget },
		detailsRow: { flexDirection: "row", flexWrap: "wrap" },
		statusRow: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
		status: { flexShrink: 1 },
	});
}
