import { StyleSheet, View } from "react-native";

import { useThemedStyles } from "../../hooks/useThemedStyles";
import AppPressable from "./AppPressable";

/**
 * A rounded surface that clips its children. Other props go to the root view.
 *
 * @param {object} props
 * @param {() => void} [props.onPress] Makes the whole card a button.
 * @param {boolean} [props.isPadded] Pass false for content that reaches the edges.
 * @param {boolean} [props.isHighlighted] Draws an accent border.
 */
export default function Card({
	onPress,
	isPadded = true,
	isHighlighted = false,
	style,
	...viewProps
}) {
	const styles = useThemedStyles(createStyleSheet);
	const cardStyle = [
		styles.card,
		isPadded && styles.padded,
		isHighlighted && styles.highlighted,
		style,
	];

	if (onPress) {
		return <AppPressable onPress={onPress} style={cardStyle} {...viewProps} />;
	}
	return <View style={cardStyle} {...viewProps} />;
}

function createStyleSheet({ colors, radii, shadows, spacing }) {
	return StyleSheet.create({
		card: {
			borderWidth: 1,
			borderColor: colors.border,
			borderRadius: radii.card,
			backgroundColor: colors.surface,
			boxShadow: shadows.card,
			overflow: "hidden",
		},
		padded: { padding: spacing.lg },
		highlighted: { borderColor: colors.accentBorder },
	});
}
