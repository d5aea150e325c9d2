import { useEffect } from "react";
import Animated, {
	useAnimatedStyle,
	useSharedValue,
	withRepeat,
	withTiming,
} from "react-native-reanimated";

import { useAppTheme } from "../../hooks/useAppTheme";

const PULSE_DURATION_MS = 800;
const MIN_OPACITY = 0.5;
const INFINITE_REPEAT_COUNT = -1;

/**
 * Pulses its Skeleton children and exposes them to screen readers as one "Loading" element.
 * QueryBoundary and PagedList wrap their skeleton prop in it.
 */
export default function SkeletonGroup({ style, children }) {
	const { spacing } = useAppTheme();
	const opacity = useSharedValue(1);
	const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

	useEffect(() => {
		opacity.set(
			withRepeat(
				withTiming(MIN_OPACITY, { duration: PULSE_DURATION_MS }),
				INFINITE_REPEAT_COUNT,
				true,
			),
		);
	}, [opacity]);

	return (
		<Animated.View
			accessible
			role="progressbar"
			aria-label="Loading"
			style={[{ gap: spacing.md }, style, pulseStyle]}
		>
			{children}
		</Animated.View>
	);
}
