import { StyleSheet, View } from "react-native";

import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useAppTheme } from "../../hooks/useAppTheme";
import { useThemedStyles } from "../../hooks/useThemedStyles";
import AppPressable from "./AppPressable";
import AppText from "./AppText";
import { getCountdownStyle } from "./getCountdownStyle";
import Icon from "./Icon";
import { TONE_ICONS } from "./toneIcons";

/**
 * An inline notice. With the "danger" tone it is an alert, announced to screen readers.
 *
 * @param {object} props
 * @param {string} props.message
 * @param {import("../../constants/theme").ToneName} [props.tone]
 * @param {string} [props.icon] Ionicons name.
 * @param {string} [props.actionLabel]
 * @param {() => void} [props.onAction] The button is shown only if this is set.
 */
export default function Banner({
	message,
	tone = "info",
	icon = TONE_ICONS[tone],
	actionLabel,
	onAction,
	style,
}) {
	const { tones } = useAppTheme();
	const styles = useThemedStyles(createStyleSheet);
	const { text: color, tint: backgroundColor } = tones[tone];
	const isAlert = tone === "danger";
	useAnnouncement(isAlert ? message : null);

	return (
		<View style={[styles.banner, { backgroundColor }, style]}>
			<Icon name={icon} size={18} style={{ color }} />
			<AppText
				role={isAlert ? "alert" : undefined}
				variant="captionStrong"
				style={[styles.message, getCountdownStyle(message), { color }]}
			>
				{message}
			</AppText>
			{onAction && (
				<AppPressable onPress={() => onAction()} style={styles.action}>
					<AppText variant="captionStrong" style={[styles.actionLabel, { color }]}>
						{actionLabel}
					</AppText>
				</AppPressable>
			)}
		</View>
	);
}

function createStyleSheet({ radii, sizes, spacing }) {
	return StyleSheet.create({
		banner: {
			flexDirection: "row",
			alignItems: "center",
			gap: spacing.sm,
			paddingHorizontal: spacing.md,
			borderRadius: radii.small,
		},
		message: { flex: 1, paddingVertical: spacing.md },
		action: {
			justifyContent: "center",
			minWidth: sizes.touchTarget,
			minHeight: sizes.touchTarget,
			maxWidth: "40%",
		},
		actionLabel: { textAlign: "right", textDecorationLine: "underline" },
	});
}
