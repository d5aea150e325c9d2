import { StyleSheet, View } from "react-native";

import { useThemedStyles } from "../../hooks/useThemedStyles";
import Icon from "./Icon";

/**
 * The circle of a radio button or the box of a checkbox. The row that contains it is the control.
 *
 * @param {object} props
 * @param {"radio" | "checkbox"} props.variant
 * @param {boolean} props.isSelected
 * @param {boolean} [props.disabled]
 */
export default function SelectionIndicator({ variant, isSelected, disabled = false }) {
	const styles = useThemedStyles(createStyleSheet);

	return (
		<View
			style={[
				styles.indicator,
				styles[variant],
				isSelected && styles.selected,
				disabled && styles.disabled,
			]}
		>
			{isSelected && variant === "radio" && <View style={styles.radioDot} />}
			{isSelected && variant === "checkbox" && (
				<Icon name="checkmark" size={17} color="onPrimary" />
			)}
		</View>
	);
}

function createStyleSheet({ colors, radii }) {
	return StyleSheet.create({
		indicator: {
			alignItems: "center",
			justifyContent: "center",
			width: 22,
			height: 22,
			borderWidth: 2,
			borderColor: colors.controlOutline,
		},
		radio: { borderRadius: radii.pill },
		checkbox: { borderRadius: 7 },
		selected: { borderColor: colors.primary, backgroundColor: colors.primary },
		disabled: { opacity: 0.35 },
		radioDot: { width: 8, height: 8, borderRadius: radii.pill, backgroundColor: colors.onPrimary },
	});
}
