import { useEffect } from "react";
import Animated, {
	Easing,
	useAnimatedStyle,
	useSharedValue,
	withRepeat,
	withTiming,
} from "react-native-reanimated";

import Illustration from "../ui/Illustration";

const FLOAT_DISTANCE = 8;
const INFINITE_REPEAT_COUNT = -1;

/**
 * An Illustration that moves slowly up and down. Reanimated stops it under Reduce Motion.
 *
 * @param {object} props
 * @param {string} props.name
 * @param {number} props.size
 * @param {number} props.rotationDegrees
 * @param {number} props.durationMs The duration of the movement in one direction.
 */
export default function FloatingIllustration({ name, size, rotationDegrees, durationMs, style }) {
	const offsetY = useSharedValue(0);
	const floatStyle = useAnimatedStyle(() => ({
		transform: [{ translateY: offsetY.get() }, { rotate: `${rotationDegrees}deg` }],
	}));

	useEffect(() => {
		const timing = { duration: durationMs, easing: Easing.inOut(Easing.sin) };
		offsetY.set(withRepeat(withTiming(-FLOAT_DISTANCE, timing), INFINITE_REPEAT_COUNT, true));
	}, [durationMs, offsetY]);

	return (
		<Animated.View style={[style, floatStyle]}>
			<Illustration name={name} size={size} />
		</Animated.View>
	);
}
