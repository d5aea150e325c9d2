import { StyleSheet, View } from "react-native";

import { STOCK_STATUSES } from "../../constants/stockStatuses";
import { useAppTheme } from "../../hooks/useAppTheme";
import { useThemedStyles } from "../../hooks/useThemedStyles";
import { playSelectionHaptic } from "../../utils/haptics";
import { getStockStatus } from "../../utils/menuStock";
import AppPressable from "../ui/AppPressable";
import AppText from "../ui/AppText";

/**
 * @param {object} props
 * @param {import("../../services/api/schema").ModifierOption} props.option
 * @param {boolean} props.disabled
 * @param {(status: import("../../services/api/schema").StockStatus) => void} props.onChange
 */
export default function OptionStockControl({ option, disabled, onChange }) {
	const { tones } = useAppTheme();
	const styles = useThemedStyles(createStyleSheet);

	function selectStatus(status) {
		playSelectionHaptic();
		onChange(status);
	}

	function renderSegment([status, { label, tone }]) {
		const isSelected = status === getStockStatus(option);
		const { text, tint } = tones[tone];
		return (
			<AppPressable
				key={status}
				role="radio"
				aria-label={`${option.name}: ${label}`}
				aria-checked={isSelected}
				disabled={disabled}
				onPress={() => selectStatus(status)}
				style={[styles.segment, isSelected && { backgroundColor: tint, borderColor: text }]}
			>
				<AppText
					variant="captionStrong"
					color="textSecondary"
					align="center"
					style={isSelected && { color: text }}
				>
					{label}
				</AppText>
			</AppPressable>
		);
	}

	return (
		<View style={styles.control}>
			<AppText variant="bodyStrong">{option.name}</AppText>
			<View role="radiogroup" style={styles.track}>
				{Object.entries(STOCK_STATUSES).map(renderSegment)}
			</View>
		</View>
	);
}

function createStyleSheet({ colors, radii, sizes, spacing }) {
	return StyleSheet.create({
		control: { gap: spacing.xs },
		track: {
			flexDirection: "row",
			borderRadius: radii.control,
			backgroundColor: colors.surfaceElevated,
		},
		segment: {
			flex: 1,
			justifyContent: "center",
			minHeight: sizes.touchTarget,
			borderWidth: 1,
			borderColor: "transparent",
			borderRadius: radii.control,
		},
	});
}
