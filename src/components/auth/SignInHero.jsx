import { useState } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, Defs, RadialGradient, Stop } from "react-native-svg";

import { useAppTheme } from "../../hooks/useAppTheme";
import FloatingIllustration from "./FloatingIllustration";

const MIN_CANVAS_SIZE = 110;
const GLOW_SCALE = 1.09;

// left, top and size are fractions of the square canvas.
const ITEMS = [
	{ name: "croissant", left: 0.42, top: 0.04, size: 0.16, rotationDegrees: 8, durationMs: 2300 },
	{
		name: "hot-beverage",
		left: 0.05,
		top: 0.14,
		size: 0.22,
		rotationDegrees: -12,
		durationMs: 2900,
	},
	{ name: "taco", left: 0.7, top: 0.16, size: 0.23, rotationDegrees: 12, durationMs: 2600 },
	{ name: "hamburger", left: 0.28, top: 0.33, size: 0.45, rotationDegrees: -6, durationMs: 3600 },
	{ name: "sushi", left: 0.02, top: 0.68, size: 0.21, rotationDegrees: 8, durationMs: 2500 },
	{ name: "green-salad", left: 0.76, top: 0.67, size: 0.22, rotationDegrees: -8, durationMs: 3100 },
];

/** Floating food over a glow. It takes only the height that the form and the keyboard leave. */
export default function SignInHero() {
	const [canvasSize, setCanvasSize] = useState(0);

	function handleLayout({ nativeEvent: { layout } }) {
		setCanvasSize(Math.min(layout.width, layout.height));
	}

	return (
		<View aria-hidden onLayout={handleLayout} style={styles.hero}>
			{canvasSize >= MIN_CANVAS_SIZE && (
				<View style={[styles.canvas, { width: canvasSize, height: canvasSize }]}>
					<Glow size={canvasSize * GLOW_SCALE} />
					{ITEMS.map(({ left, top, size, ...item }) => (
						<FloatingIllustration
							key={item.name}
							{...item}
							size={size * canvasSize}
							style={[styles.layer, { left: left * canvasSize, top: top * canvasSize }]}
						/>
					))}
				</View>
			)}
		</View>
	);
}

function Glow({ size }) {
	const { colors } = useAppTheme();

	return (
		<Svg width={size} height={size} style={styles.layer}>
			<Defs>
				<RadialGradient id="glow">
					<Stop offset={0} stopColor={colors.primary} stopOpacity={0.5} />
					<Stop offset={0.7} stopColor={colors.primary} stopOpacity={0.12} />
					<Stop offset={1} stopColor={colors.primary} stopOpacity={0} />
				</RadialGradient>
			</Defs>
			<Circle cx={size / 2} cy={size / 2} r={size / 2} fill="url(#glow)" />
		</Svg>
	);
}

const styles = StyleSheet.create({
	hero: { flexGrow: 1, alignItems: "center", justifyContent: "center" },
	// Out of the flow, so that the canvas never affects the layout from which its size derives.
	canvas: { position: "absolute", alignItems: "center", justifyContent: "center" },
	layer: { position: "absolute" },
});
