import { StyleSheet } from "react-native";

import { useThemedStyles } from "../../hooks/useThemedStyles";
import AppPressable from "./AppPressable";
import Icon from "./Icon";

/**
 * A 44-point button that shows only an icon. Other props go to AppPressable.
 *
 * @param {object} props
 * @param {string} props.icon Ionicons name.
 * @param {string} props.label The accessible name.
 * @param {() => void} props.onPress
 * @param {"plain" | "filled" | "overlay"} [props.variant] "overlay" is for use over an image.
 * @param {import("../../constants/theme").ColorName} [props.color]
 * @param {number} [props.iconSize]
 * @param {boolean} [props.disabled]
 */
export default function IconButton({
	icon,
	label,
	variant = "plain",
	color = variant === "overlay" ? "onOverlay" : "text",
	iconSize = 22,
	disabled = false,
	style,
	...pressableProps
}) {
	const styles = useThemedStyles(createStyleSheet);

	return (
		<AppPressable
			aria-label={label}
			disabled={disabled}
			style={[styles.button, styles[variant], disabled && styles.disabled, style]}
			{...pressableProps}
		>
			<Icon name={icon} size={iconSize} color={color} />
		</AppPressable>
	);
}

function createStyleSheet({ colors, radii, sizes }) {
	return StyleSheet.create({
		button: {
			alignItems: "center",
			justifyContent: "center",
			width: sizes.touchTarget,
			height: sizes.touchTarget,
			borderRadius: radii.pill,
		},
		filled: { backgroundColor: colors.surfaceElevated },
		overlay: { backgroundColor: colors.overlay },
		disabled: { opacity: 0.35 },
	});
}
