import { StyleSheet, View } from "react-native";

import { useThemedStyles } from "../../hooks/useThemedStyles";
import AppPressable from "./AppPressable";
import AppText from "./AppText";
import Icon from "./Icon";

/**
 * A selectable pill for a filter or a short choice.
 *
 * @param {object} props
 * @param {string} props.label
 * @param {() => void} props.onPress
 * @param {boolean} [props.isSelected]
 * @param {"checkbox" | "radio" | "button"} [props.role]
 * @param {string} [props.icon] Ionicons name.
 * @param {boolean} [props.disabled]
 */
export default function Chip({
	label,
	onPress,
	isSelected = false,
	role = "checkbox",
	icon,
	disabled = false,
}) {
	const styles = useThemedStyles(createStyleSheet);
	const contentStyle = isSelected && styles.selectedContent;

	return (
		<AppPressable
			role={role}
			aria-label={label}
			aria-checked={role === "button" ? undefined : isSelected}
			disabled={disabled}
			onPress={onPress}
			style={[styles.touchTarget, disabled && styles.disabled]}
		>
			<View style={[styles.chip, isSelected && styles.selectedChip]}>
				{icon ? <Icon name={icon} size={15} color="textSecondary" style={contentStyle} /> : null}
				<AppText variant="captionStrong" color="textSecondary" style={contentStyle}>
					{label}
				</AppText>
			</View>
		</AppPressable>
	);
}

function createStyleSheet({ colors, radii, sizes, spacing, tones }) {
	return StyleSheet.create({
		touchTarget: {
			justifyContent: "center",
			minWidth: sizes.touchTarget,
			minHeight: sizes.touchTarget,
		},
		disabled: { opacity: 0.45 },
		chip: {
			flexDirection: "row",
			alignItems: "center",
			justifyContent: "center",
			gap: spacing.xs,
			paddingHorizontal: spacing.lg,
			paddingVertical: spacing.sm,
			borderWidth: 1,
			borderColor: colors.border,
			borderRadius: radii.pill,
			backgroundColor: colors.surfaceElevated,
		},
		selectedChip: { borderColor: colors.accentBorder, backgroundColor: tones.accent.tint },
		selectedContent: { color: tones.accent.text },
	});
}
