import { StyleSheet, View } from "react-native";
import Svg, { Circle } from "react-native-svg";

import { useAppTheme } from "../../hooks/useAppTheme";
import { useNow } from "../../hooks/useNow";
import { formatCountdown } from "../../utils/time";
import AppText from "../ui/AppText";

const SIZE = 112;
const STROKE_WIDTH = 9;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE_PROPS = {
	cx: SIZE / 2,
	cy: SIZE / 2,
	r: RADIUS,
	fill: "none",
	strokeWidth: STROKE_WIDTH,
};
const TICK_INTERVAL_MS = 1_000;
const WARNING_THRESHOLD_MS = 60_000;

/**
 * The time until endAt, inside a ring that empties from startAt on.
 *
 * @param {{startAt: string, endAt: string}} props
 */
export default function CountdownRing({ startAt, endAt }) {
	const { colors } = useAppTheme();
	const durationMs = Date.parse(endAt) - Date.parse(startAt);
	const remainingMs = Math.min(durationMs, Date.parse(endAt) - useNow(TICK_INTERVAL_MS));
	const countdown = formatCountdown(remainingMs);
	const isEnding = remainingMs <= WARNING_THRESHOLD_MS;

	return (
		<View accessible role="timer" aria-label={`${countdown} left`} style={styles.container}>
			<View style={styles.ring}>
				<Svg width={SIZE} height={SIZE}>
					<Circle {...CIRCLE_PROPS} stroke={colors.border} />
					{remainingMs > 0 && (
						<Circle
							{...CIRCLE_PROPS}
							stroke={isEnding ? colors.danger : colors.primary}
							strokeLinecap="round"
							strokeDasharray={[(CIRCUMFERENCE * remainingMs) / durationMs, CIRCUMFERENCE]}
						/>
					)}
				</Svg>
			</View>
			<AppText
				variant="code"
				color={isEnding ? "danger" : "text"}
				maxFontSizeMultiplier={1}
				style={styles.countdown}
			>
				{countdown}
			</AppText>
			<AppText variant="overline" color="textSecondary" maxFontSizeMultiplier={1.3}>
				left
			</AppText>
		</View>
	);
}

const styles = StyleSheet.create({
	container: { width: SIZE, height: SIZE, alignItems: "center", justifyContent: "center" },
	countdown: { fontSize: 24, lineHeight: 28 },
	// An SVG circle starts at its rightmost point.
	ring: { position: "absolute", transform: [{ rotate: "-90deg" }] },
});
