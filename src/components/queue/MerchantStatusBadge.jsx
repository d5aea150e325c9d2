import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { useAppTheme } from "../../hooks/useAppTheme";
import { useThemedStyles } from "../../hooks/useThemedStyles";
import { getMerchantStatus } from "../../utils/merchantStatus";
import AppPressable from "../ui/AppPressable";
import Badge from "../ui/Badge";
import Icon from "../ui/Icon";
import PauseOrdersSheet from "./PauseOrdersSheet";

/**
 * Shows whether restaurant takes orders. If there are orders to pause, it opens PauseOrdersSheet.
 *
 * @param {{restaurant: import("../../services/api/schema").MerchantRestaurantResponse}} props
 */
export default function MerchantStatusBadge({ restaurant }) {
	const { tones } = useAppTheme();
	const styles = useThemedStyles(createStyleSheet);
	const [isSheetVisible, setIsSheetVisible] = useState(false);
	const { label, tone, icon } = getMerchantStatus(restaurant);
	const badge = <Badge label={label} tone={tone} icon={icon} />;

	if (restaurant.status !== "approved" || !restaurant.acceptingOrders) {
		return badge;
	}
	return (
		<>
			<AppPressable
				aria-label={`${label}. Pause new orders`}
				onPress={() => setIsSheetVisible(true)}
				style={styles.touchTarget}
			>
				<View style={[styles.pill, { backgroundColor: tones[tone].tint }]}>
					{badge}
					<Icon
						name="chevron-down"
						size={13}
						style={[styles.chevron, { color: tones[tone].text }]}
					/>
				</View>
			</AppPressable>
			<PauseOrdersSheet
				restaurantId={restaurant.id}
				isVisible={isSheetVisible}
				onClose={() => setIsSheetVisible(false)}
			/>
		</>
	);
}

function createStyleSheet({ radii, sizes, spacing }) {
	return StyleSheet.create({
		touchTarget: { justifyContent: "center", minHeight: sizes.touchTarget },
		pill: {
			flexDirection: "row",
			alignItems: "center",
			paddingVertical: spacing.xs,
			borderRadius: radii.pill,
		},
		chevron: { marginLeft: -spacing.xs, marginRight: spacing.sm },
	});
}
