import { StyleSheet, View } from "react-native";

import { useThemedStyles } from "../../hooks/useThemedStyles";
import { playSelectionHaptic } from "../../utils/haptics";
import AppPressable from "./AppPressable";
import AppText from "./AppText";
import Icon from "./Icon";

/**
 * A radio button or a checkbox with its label.
 *
 * @param {object} props
 * @param {"radio" | "checkbox"} [props.role]
 * @param {string} props.label
 * @param {string} [props.description]
 * @param {string} [props.trailingLabel] Shown at the right edge, such as a price.
 * @param {boolean} props.isSelected
 * @param {() => void} props.onPress
 * @param {boolean} [props.disabled]
 */
export default function OptionRow({
	role = "radio",
	label,
	description,
	trailingLabel,
	isSelected,
	onPress,
	disabled = false,
}) {
	const styles = useThemedStyles(createStyleSheet);

	function handlePress() {
		playSelectionHaptic();
		onPress();
	}

	return (
		<AppPressable
			role={role}
			aria-label={[label, description, trailingLabel].filter(Boolean).join(", ")}
			aria-checked={isSelected}
			disabled={disabled}
			onPress={handlePress}
			style={styles.row}
		>
			<View
				style={[
					styles.indicator,
					styles[role],
					isSelected && styles.selected,
					disabled && styles.disabled,
				]}
			>
				{isSelected && role === "radio" && <View style={styles.radioDot} />}
				{isSelected && role === "checkbox" && <Icon name="checkmark" size={17} color="onPrimary" />}
			</View>
			<View style={styles.texts}>
				<AppText color={disabled ? "textSecondary" : "text"}>{label}</AppText>
				{description ? (
					<AppText variant="caption" color="textSecondary">
						{description}
					</AppText>
				) : null}
			</View>
			{trailingLabel ? <AppText color="textSecondary">{trailingLabel}</AppText> : null}
		</AppPressable>
	);
}

function createStyleSheet({ colors, radii, sizes, spacing }) {
	return StyleSheet.create({
		row: {
			flexDirection: "row",
			alignItems: "center",
			gap: spacing.md,
			minHeight: sizes.touchTarget,
			paddingVertical: spacing.sm,
		},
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
		texts: { flex: 1 },
	});
}
