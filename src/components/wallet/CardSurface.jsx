import { StyleSheet, View } from "react-native";

import { useThemedStyles } from "../../hooks/useThemedStyles";
import Gradient from "../ui/Gradient";

/** The background of a drawn payment card. Other props go to Gradient. */
export default function CardSurface({ style, children, ...gradientProps }) {
	const styles = useThemedStyles(createStyleSheet);

	return (
		<Gradient style={[styles.surface, style]} {...gradientProps}>
			<View style={[styles.circle, styles.topCircle]} />
			<View style={[styles.circle, styles.bottomCircle]} />
			{children}
		</Gradient>
	);
}

function createStyleSheet({ colors, radii, spacing }) {
	return StyleSheet.create({
		surface: { justifyContent: "space-between", padding: spacing.xl, overflow: "hidden" },
		circle: {
			position: "absolute",
			width: 220,
			height: 220,
			borderRadius: radii.pill,
			backgroundColor: colors.onOverlay,
			opacity: 0.1,
		},
		topCircle: { top: -120, right: -50 },
		bottomCircle: { bottom: -160, left: -40 },
	});
}
