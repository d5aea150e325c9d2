import { StyleSheet, View } from "react-native";

import { useThemedStyles } from "../../hooks/useThemedStyles";
import { playSelectionHaptic } from "../../utils/haptics";
import AppPressable from "./AppPressable";
import AppText from "./AppText";
import SelectionIndicator from "./SelectionIndicator";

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
			<SelectionIndicator variant={role} isSelected={isSelected} disabled={disabled} />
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

function createStyleSheet({ sizes, spacing }) {
	return StyleSheet.create({
		row: {
			flexDirection: "row",
			alignItems: "center",
			gap: spacing.md,
			minHeight: sizes.touchTarget,
			paddingVertical: spacing.sm,
		},
		texts: { flex: 1 },
	});
}
