import { ActivityIndicator, StyleSheet, View } from "react-native";

import { useAppTheme } from "../../hooks/useAppTheme";
import { useIsOffline } from "../../hooks/useIsOffline";
import { useThemedStyles } from "../../hooks/useThemedStyles";
import AppPressable from "./AppPressable";
import AppText from "./AppText";
import Gradient from "./Gradient";
import Icon from "./Icon";

const VARIANTS = {
	primary: { labelColor: "onPrimary", iconColor: "onPrimary", isFilled: true },
	secondary: { labelColor: "text", iconColor: "accent", isFilled: true },
	danger: { labelColor: "danger", iconColor: "danger", isFilled: true },
	text: { labelColor: "accent", iconColor: "accent", isFilled: false },
	dangerText: { labelColor: "danger", iconColor: "danger", isFilled: false },
};
const DISABLED_COLORS = { labelColor: "textSecondary", iconColor: "textSecondary" };

/**
 * A labeled button. Other props go to AppPressable.
 *
 * @param {object} props
 * @param {string} props.label
 * @param {() => void} props.onPress
 * @param {keyof typeof VARIANTS} [props.variant]
 * @param {"large" | "small"} [props.size] 52 or 44 points high.
 * @param {string} [props.icon] Ionicons name, shown before the label.
 * @param {string} [props.trailingLabel] Shown at the right edge, such as a price.
 * @param {boolean} [props.isLoading] Shows a spinner and ignores presses.
 * @param {boolean} [props.disabled]
 * @param {boolean} [props.requiresConnection] Disables the button while offline.
 */
export default function Button({
	label,
	variant = "primary",
	size = "large",
	icon,
	trailingLabel,
	isLoading = false,
	disabled = false,
	requiresConnection = false,
	style,
	...pressableProps
}) {
	const { colors, gradients } = useAppTheme();
	const styles = useThemedStyles(createStyleSheet);
	const isOffline = useIsOffline();
	const isDisabled = disabled || (requiresConnection && isOffline);
	const { labelColor, iconColor } = isDisabled ? DISABLED_COLORS : VARIANTS[variant];
	const { isFilled } = VARIANTS[variant];
	const hasGradient = variant === "primary" && !isDisabled;
	const textVariant = size === "large" && isFilled ? "subheading" : "bodyStrong";

	return (
		<AppPressable
			aria-label={trailingLabel ? `${label}, ${trailingLabel}` : label}
			aria-busy={isLoading}
			disabled={isDisabled || isLoading}
			style={[
				styles.button,
				styles[size],
				isFilled && !hasGradient && styles.filled,
				variant === "danger" && !isDisabled && styles.danger,
				!isFilled && styles.unfilled,
				style,
			]}
			{...pressableProps}
		>
			{hasGradient && <Gradient colors={gradients.primary} style={StyleSheet.absoluteFill} />}
			{/* The content stays mounted while loading, so that the button keeps its width. */}
			<View style={[styles.content, isLoading && styles.hidden]}>
				{icon ? <Icon name={icon} size={18} color={iconColor} /> : null}
				<AppText
					variant={textVariant}
					color={labelColor}
					style={trailingLabel ? styles.leadingLabel : styles.centeredLabel}
				>
					{label}
				</AppText>
				{trailingLabel ? (
					<AppText variant={textVariant} color={labelColor}>
						{trailingLabel}
					</AppText>
				) : null}
			</View>
			{isLoading && (
				<ActivityIndicator aria-hidden color={colors[labelColor]} style={StyleSheet.absoluteFill} />
			)}
		</AppPressable>
	);
}

function createStyleSheet({ colors, radii, sizes, spacing, tones }) {
	return StyleSheet.create({
		button: {
			justifyContent: "center",
			minWidth: sizes.touchTarget,
			paddingVertical: spacing.sm,
			borderRadius: radii.control,
			overflow: "hidden",
		},
		large: { minHeight: sizes.control, paddingHorizontal: spacing.lg },
		small: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.lg },
		filled: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.surfaceElevated },
		danger: { backgroundColor: tones.danger.tint },
		unfilled: { paddingHorizontal: spacing.sm },
		content: {
			flexDirection: "row",
			alignItems: "center",
			justifyContent: "center",
			gap: spacing.sm,
		},
		hidden: { opacity: 0 },
		centeredLabel: { flexShrink: 1, textAlign: "center" },
		leadingLabel: { flexGrow: 1, flexShrink: 1 },
	});
}
