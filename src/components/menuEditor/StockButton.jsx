import { StyleSheet, View } from "react-native";

import { STOCK_STATUSES } from "../../constants/stockStatuses";
import { useAppTheme } from "../../hooks/useAppTheme";
import { useThemedStyles } from "../../hooks/useThemedStyles";
import { getStockStatus } from "../../utils/menuStock";
import AppPressable from "../ui/AppPressable";
import AppText from "../ui/AppText";
import Icon from "../ui/Icon";

/** A pill that shows the stock status of `menuItem`. */
export default function StockButton({ menuItem, onPress }) {
	const { tones } = useAppTheme();
	const styles = useThemedStyles(createStyleSheet);
	const { label, tone } = STOCK_STATUSES[getStockStatus(menuItem)];
	const { text: color, tint: backgroundColor } = tones[tone];

	return (
		<AppPressable
			aria-label={`${menuItem.name}: ${label}`}
			accessibilityHint="Changes its stock"
			onPress={onPress}
			style={styles.touchTarget}
		>
			<View style={[styles.pill, { backgroundColor }]}>
				<AppText variant="captionStrong" maxFontSizeMultiplier={1.15} style={{ color }}>
					{label}
				</AppText>
				<Icon name="chevron-down" size={13} style={{ color }} />
			</View>
		</AppPressable>
	);
}

function createStyleSheet({ radii, spacing }) {
	return StyleSheet.create({
		touchTarget: { justifyContent: "center", paddingLeft: spacing.sm },
		pill: {
			flexDirection: "row",
			alignItems: "center",
			gap: spacing.xs,
			paddingVertical: spacing.sm,
			paddingLeft: spacing.md,
			paddingRight: spacing.sm,
			borderRadius: radii.pill,
		},
	});
}
