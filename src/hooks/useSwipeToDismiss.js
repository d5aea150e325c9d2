import { Gesture } from "react-native-gesture-handler";
import { useAnimatedStyle, useSharedValue, withDelay, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

const ACTIVATION_DISTANCE = 8;
const DISMISS_DISTANCE = 80;
const DISMISS_VELOCITY = 800;
// Longer than a sheet's exit animation, so only a sheet that refuses to close is seen to return.
const RESET_DELAY_MS = 300;

/** Returns a downward pan gesture that calls `onDismiss`, and the style of the view that follows it. */
export function useSwipeToDismiss(onDismiss) {
	const offsetY = useSharedValue(0);

	const swipeGesture = Gesture.Pan()
		.withTestId("swipe-to-dismiss")
		.activeOffsetY(ACTIVATION_DISTANCE)
		.onUpdate(({ translationY }) => {
			offsetY.set(Math.max(0, translationY));
		})
		.onEnd(({ translationY, velocityY }, isCompleted) => {
			if (isCompleted && (translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY)) {
				scheduleOnRN(onDismiss);
				offsetY.set(withDelay(RESET_DELAY_MS, withTiming(0)));
			} else {
				offsetY.set(withTiming(0));
			}
		});

	const swipeStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));

	return { swipeGesture, swipeStyle };
}
