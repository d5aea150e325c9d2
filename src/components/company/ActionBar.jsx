import { Children } from "react";
import { StyleSheet, View } from "react-native";

import { useIsKeyboardVisible } from "../../hooks/useIsKeyboardVisible";
import { useThemedStyles } from "../../hooks/useThemedStyles";

/** The main actions of a portal tab. The keyboard hides them, to leave room for search results. */
export default function ActionBar({ children }) {
	const styles = useThemedStyles(createStyleSheet);
	const isKeyboardVisible = useIsKeyboardVisible();

	if (isKeyboardVisible) {
		return null;
	}
	return (
		<View style={styles.bar}>
			{Children.map(children, (button) => button && <View style={styles.cell}>{button}</View>)}
		</View>
	);
}

function createStyleSheet({ colors, spacing }) {
	return StyleSheet.create({
		bar: {
			flexDirection: "row",
			flexWrap: "wrap",
			gap: spacing.sm,
			paddingHorizontal: spacing.page,
			paddingVertical: spacing.md,
			borderTopWidth: 1,
			borderTopColor: colors.border,
		},
		cell: { flexGrow: 1 },
	});
}
