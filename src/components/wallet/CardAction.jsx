import { ActivityIndicator, StyleSheet } from "react-native";

import { useAppTheme } from "../../hooks/useAppTheme";
import { useThemedStyles } from "../../hooks/useThemedStyles";
import AppPressable from "../ui/AppPressable";
import AppText from "../ui/AppText";
import Icon from "../ui/Icon";

const ICON_SIZE = 20;
// Three actions share a line, which holds no larger text on a 360-point screen.
const MAX_FONT_SCALE = 1.15;

/**
 * A button in the bar under a saved card.
 *
 * @param {object} props
 * @param {string} props.label
 * @param {string} props.cardName Completes the accessible name.
 * @param {string} props.icon Ionicons name.
 * @param {import("../../constants/theme").ColorName} [props.iconColor]
 * @param {boolean} [props.isLoading] Replaces the icon with a spinner.
 * @param {boolean} props.disabled
 * @param {() => void} props.onPress
 */
export default function CardAction({
	label,
	cardName,
	icon,
	iconColor = "accent",
	isLoading = false,
	disabled,
	onPress,
}) {
	const { colors } = useAppTheme();
	const styles = useThemedStyles(createStyleSheet);

	return (
		<AppPressable
			aria-label={`${label}, ${cardName}`}
			aria-busy={isLoading}
			disabled={disabled}
			onPress={onPress}
			style={styles.action}
		>
			{isLoading ? (
				<ActivityIndicator aria-hidden color={colors.accent} style={styles.icon} />
			) : (
				<Icon
					name={icon}
					size={ICON_SIZE}
					color={disabled ? "textSecondary" : iconColor}
					style={styles.icon}
				/>
			)}
			<AppText
				variant="captionStrong"
				color={disabled ? "textSecondary" : "text"}
				align="center"
				maxFontSizeMultiplier={MAX_FONT_SCALE}
			>
				{label}
			</AppText>
		</AppPressable>
	);
}

function createStyleSheet({ spacing }) {
	return StyleSheet.create({
		action: {
			flexGrow: 1,
			flexShrink: 1,
			alignItems: "center",
			paddingHorizontal: spacing.xs,
			paddingVertical: spacing.sm,
		},
		icon: { minHeight: ICON_SIZE + spacing.xs },
	});
}
