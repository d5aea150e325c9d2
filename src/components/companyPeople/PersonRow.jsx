import { StyleSheet, View } from "react-native";

import { useIsCompactLayout } from "../../hooks/useIsCompactLayout";
import { useThemedStyles } from "../../hooks/useThemedStyles";
import AppPressable from "../ui/AppPressable";
import AppText from "../ui/AppText";

/**
 * A member or an invited person. The badge never shares the subtitle's line, which leaves the full
 * width for an e-mail address. Other props go to AppPressable.
 *
 * @param {object} props
 * @param {import("react").ReactNode} props.leading
 * @param {string} props.title
 * @param {string} [props.subtitle]
 * @param {import("react").ReactNode} [props.badge]
 */
export default function PersonRow({ leading, title, subtitle, badge, ...pressableProps }) {
	const styles = useThemedStyles(createStyleSheet);
	const isCompact = useIsCompactLayout();

	return (
		<AppPressable style={styles.row} {...pressableProps}>
			{leading}
			<View style={styles.fill}>
				<View style={styles.titleRow}>
					<AppText variant="bodyStrong" numberOfLines={1} style={styles.fill}>
						{title}
					</AppText>
					{badge && !isCompact && <View style={styles.badge}>{badge}</View>}
				</View>
				{subtitle ? (
					<AppText variant="caption" color="textSecondary" numberOfLines={1}>
						{subtitle}
					</AppText>
				) : null}
				{badge && isCompact && <View style={styles.stackedBadge}>{badge}</View>}
			</View>
		</AppPressable>
	);
}

function createStyleSheet({ spacing }) {
	return StyleSheet.create({
		row: {
			flexDirection: "row",
			alignItems: "center",
			gap: spacing.md,
			paddingVertical: spacing.md,
		},
		fill: { flex: 1 },
		titleRow: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
		badge: { maxWidth: "45%" },
		stackedBadge: { marginTop: spacing.xs },
	});
}
