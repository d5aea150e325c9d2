import { StyleSheet, View } from "react-native";

import { useAppTheme } from "../../hooks/useAppTheme";
import { useThemedStyles } from "../../hooks/useThemedStyles";
import AppText from "./AppText";
import { getCountdownStyle } from "./getCountdownStyle";
import Icon from "./Icon";

/**
 * A non-interactive status label, as wide as its content.
 *
 * @param {object} props
 * @param {string} props.label
 * @param {import("../../constants/theme").ToneName | "overlay"} [props.tone] "overlay" is for use
 *   over an image.
 * @param {string} [props.icon] Ionicons name.
 */
export default function Badge({ label, tone = "neutral", icon, style }) {
	const { colors, tones } = useAppTheme();
	const styles = useThemedStyles(createStyleSheet);
	const { text: color, tint: backgroundColor } =
		tone === "overlay" ? { text: colors.onOverlay, tint: colors.overlay } : tones[tone];

	return (
		<View style={[styles.container, style]}>
			<View style={[styles.badge, { backgroundColor }]}>
				{icon ? <Icon name={icon} size={13} style={{ color }} /> : null}
				<AppText
					variant="captionStrong"
					numberOfLines={1}
					style={[styles.label, getCountdownStyle(label), { color }]}
				>
					{label}
				</AppText>
			</View>
		</View>
	);
}

function createStyleSheet({ radii, spacing }) {
	return StyleSheet.create({
		// Prevents stretching in a column; alignSelf would also override centering in a row.
		container: { flexDirection: "row" },
		badge: {
			flexDirection: "row",
			flexShrink: 1,
			alignItems: "center",
			gap: spacing.xs,
			paddingHorizontal: 10,
			paddingVertical: 3,
			borderRadius: radii.pill,
		},
		label: { flexShrink: 1, fontSize: 12 },
	});
}
