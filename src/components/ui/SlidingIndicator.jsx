import { StyleSheet } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";

const SLIDE_TIMING = { duration: 200 };

/**
 * Marks the selected tab. It is positioned at the bottom of its parent, and slides to `x` and `width`.
 *
 * @param {object} props
 * @param {number} props.x
 * @param {number} props.width
 */
export default function SlidingIndicator({ x, width, style, children }) {
	const slideStyle = useAnimatedStyle(() => ({
		width: withTiming(width, SLIDE_TIMING),
		transform: [{ translateX: withTiming(x, SLIDE_TIMING) }],
	}));

	return <Animated.View style={[styles.indicator, style, slideStyle]}>{children}</Animated.View>;
}

const styles = StyleSheet.create({
	indicator: { position: "absolute", bottom: 0, left: 0 },
});
