import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";

import { useThemedStyles } from "../../hooks/useThemedStyles";

const THUMB_SIZE = 24;
const THUMB_TRAVEL = 20;
const SLIDE_TIMING = { duration: 150 };

/**
 * The track and thumb of a switch. The pressable that contains it is the control.
 *
 * @param {{value: boolean, disabled: boolean}} props
 */
export default function SwitchIndicator({ value, disabled }) {
	const styles = useThemedStyles(createStyleSheet);
	const slideStyle = useAnimatedStyle(() => ({
		transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, SLIDE_TIMING) }],
	}));

	return (
		<View style={[styles.track, value && styles.checkedTrack, disabled && styles.disabled]}>
			<Animated.View style={[styles.thumb, slideStyle]} />
		</View>
	);
}

function createStyleSheet({ colors, radii }) {
	return StyleSheet.create({
		track: { padding: 3, borderRadius: radii.pill, backgroundColor: colors.controlOutline },
		checkedTrack: { backgroundColor: colors.primary },
		disabled: { opacity: 0.35 },
		thumb: {
			width: THUMB_SIZE,
			height: THUMB_SIZE,
			marginRight: THUMB_TRAVEL,
			borderRadius: radii.pill,
			backgroundColor: colors.switchThumb,
		},
	});
}
