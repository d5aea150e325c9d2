import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
	Easing,
	interpolate,
	useAnimatedStyle,
	useSharedValue,
	withTiming,
} from "react-native-reanimated";

import { useAppTheme } from "../../hooks/useAppTheme";

const PARTICLE_COUNT = 24;
const PARTICLE_DISTANCES = [170, 90, 140, 60, 115];
const FALL_DISTANCE = 40;
const BURST_TIMING = { duration: 1400, easing: Easing.out(Easing.cubic) };

/** One burst from the center of its parent. With Reduce Motion, it skips to its invisible end. */
export default function Confetti() {
	const { avatarColors } = useAppTheme();
	const progress = useSharedValue(0);

	useEffect(() => {
		progress.set(withTiming(1, BURST_TIMING));
	}, [progress]);

	return (
		<View aria-hidden style={[StyleSheet.absoluteFill, styles.container]}>
			{Array.from({ length: PARTICLE_COUNT }, (_, index) => (
				<Particle
					key={index}
					angle={(2 * Math.PI * index) / PARTICLE_COUNT}
					distance={PARTICLE_DISTANCES[index % PARTICLE_DISTANCES.length]}
					color={avatarColors[index % avatarColors.length]}
					progress={progress}
				/>
			))}
		</View>
	);
}

function Particle({ angle, distance, color, progress }) {
	const motionStyle = useAnimatedStyle(() => {
		const fraction = progress.get();
		return {
			opacity: interpolate(fraction, [0, 0.1, 0.85, 1], [0, 1, 1, 0]),
			transform: [
				{ translateX: Math.cos(angle) * distance * fraction },
				{ translateY: (Math.sin(angle) * distance * fraction) / 2 + FALL_DISTANCE * fraction ** 2 },
				{ rotate: `${angle + 2 * Math.PI * fraction}rad` },
			],
		};
	});

	return <Animated.View style={[styles.particle, { backgroundColor: color }, motionStyle]} />;
}

const styles = StyleSheet.create({
	container: { alignItems: "center", justifyContent: "center", pointerEvents: "none" },
	particle: { position: "absolute", width: 6, height: 10, borderRadius: 2 },
});
