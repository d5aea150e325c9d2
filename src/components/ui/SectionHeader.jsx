import { StyleSheet, View } from "react-native";

import { useThemedStyles } from "../../hooks/useThemedStyles";
import AppText from "./AppText";

/**
 * The heading of a section within a screen.
 *
 * @param {object} props
 * @param {string} props.title
 * @param {string} [props.caption] Shown at the right edge.
 * @param {import("react").ReactNode} [props.action] Shown at the right edge, such as a text Button.
 */
export default function SectionHeader({ title, caption, action, style }) {
	const styles = useThemedStyles(createStyleSheet);

	return (
		<View style={[styles.header, style]}>
			<AppText role="heading" variant="heading" style={styles.title}>
				{title}
			</AppText>
			{caption ? (
				<AppText variant="caption" color="textSecondary">
					{caption}
				</AppText>
			) : null}
			{action}
		</View>
	);
}

function createStyleSheet({ spacing }) {
	return StyleSheet.create({
		header: {
			flexDirection: "row",
			flexWrap: "wrap",
			alignItems: "center",
			columnGap: spacing.md,
			marginTop: spacing.xs,
		},
		title: { flexGrow: 1, flexShrink: 1, minWidth: 0 },
	});
}
