import { StyleSheet, View } from "react-native";

import { useThemedStyles } from "../../hooks/useThemedStyles";

/** A horizontal rule. */
export default function Divider({ style }) {
	const styles = useThemedStyles(createStyleSheet);

	return <View style={[styles.divider, style]} />;
}

function createStyleSheet({ colors }) {
	return StyleSheet.create({
		divider: { height: 1, backgroundColor: colors.border },
	});
}
