import { Platform, Pressable, StyleSheet, useWindowDimensions } from "react-native";
import Modal from "react-native-modal";
import { useReducedMotion } from "react-native-reanimated";

import { useThemedStyles } from "../../hooks/useThemedStyles";

const TRANSITION_DURATION_MS = 220;
// react-native-animatable replaces a duration of 0 with its default of 1000 ms.
const REDUCED_MOTION_DURATION_MS = 1;

/**
 * The base of dialogs and sheets. Other props go to react-native-modal.
 *
 * @param {object} props
 * @param {boolean} props.isVisible
 * @param {() => void} props.onClose Called for a backdrop press, Android's back button and
 *   VoiceOver's escape gesture.
 * @param {() => void} [props.onHidden] Called once another modal can open.
 */
export default function AppModal({ onClose, onHidden, ...modalProps }) {
	const styles = useThemedStyles(createStyleSheet);
	const { width, height } = useWindowDimensions();
	const durationMs = useReducedMotion() ? REDUCED_MOTION_DURATION_MS : TRANSITION_DURATION_MS;
	// On iOS, onModalHide precedes the native dismissal, during which no other modal can open.
	const hiddenProps = Platform.OS === "ios" ? { onDismiss: onHidden } : { onModalHide: onHidden };

	return (
		<Modal
			statusBarTranslucent
			navigationBarTranslucent
			deviceWidth={width}
			deviceHeight={height}
			// The default backdrop is an unlabeled element for screen readers.
			customBackdrop={
				<Pressable accessible={false} tabIndex={-1} onPress={onClose} style={styles.backdrop} />
			}
			backdropOpacity={0.65}
			animationInTiming={durationMs}
			animationOutTiming={durationMs}
			backdropTransitionInTiming={durationMs}
			backdropTransitionOutTiming={durationMs}
			onBackButtonPress={onClose}
			onAccessibilityEscape={onClose}
			{...hiddenProps}
			{...modalProps}
		/>
	);
}

function createStyleSheet({ colors }) {
	return StyleSheet.create({
		backdrop: { flex: 1, backgroundColor: colors.backdrop },
	});
}
