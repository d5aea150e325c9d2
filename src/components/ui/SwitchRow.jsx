import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";

import { useThemedStyles } from "../../hooks/useThemedStyles";
import { playSelectionHaptic } from "../../utils/haptics";
import ListRow from "./ListRow";

const THUMB_SIZE = 24;
const THUMB_TRAVEL = 20;
const SLIDE_DURATION_MS = 150;

/**
 * A ListRow that toggles a setting. The whole row is the control. Other props go to ListRow.
 *
 * @param {object} props
 * @param {boolean} props.value
 * @param {(value: boolean) => void} props.onChange
 * @param {boolean} [props.disabled]
 */
export default function SwitchRow({ value, onChange, disabled = false, ...rowProps }) {
	const styles = useThemedStyles(createStyleSheet);
	const slideStyle = useAnimatedStyle(() => ({
		transform: [
			{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: SLIDE_DURATION_MS }) },
		],
	}));

	function handlePress() {
		playSelectionHaptic();
		onChange(!value);
	}

	return (
		<ListRow
			role="switch"
			aria-checked={value}
			disabled={disabled}
			onPress={handlePress}
			trailing={
				<View style={[styles.track, value && styles.checkedTrack, disabled && styles.disabled]}>
					<Animated.View style={[styles.thumb, slideStyle]} />
				</View>
			}
			{...rowProps}
		/>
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
