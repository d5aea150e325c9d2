import { useRef } from "react";
import { StyleSheet, View } from "react-native";
import Swipeable from "react-native-gesture-handler/ReanimatedSwipeable";

import { useThemedStyles } from "../../hooks/useThemedStyles";
import { playImpactHaptic } from "../../utils/haptics";
import AppText from "../ui/AppText";
import Icon from "../ui/Icon";

/**
 * Calls onDelete after a swipe to the left, and slides back. A screen reader can't swipe, so
 * children must offer the same action as a button.
 *
 * @param {object} props
 * @param {() => void} props.onDelete
 * @param {boolean} props.disabled
 */
export default function SwipeToDelete({ onDelete, disabled, children }) {
	const styles = useThemedStyles(createStyleSheet);
	const swipeableRef = useRef(null);

	function handleOpen() {
		playImpactHaptic();
		swipeableRef.current?.close();
		onDelete();
	}

	return (
		<Swipeable
			ref={swipeableRef}
			enabled={!disabled}
			overshootFriction={8}
			onSwipeableOpen={handleOpen}
			containerStyle={styles.container}
			renderRightActions={() => (
				<View aria-hidden style={styles.action}>
					<Icon name="trash" size={24} color="danger" />
					<AppText variant="captionStrong" color="danger">
						Delete
					</AppText>
				</View>
			)}
		>
			{children}
		</Swipeable>
	);
}

function createStyleSheet({ radii, spacing, tones }) {
	return StyleSheet.create({
		// Swipeable would otherwise clip the card's shadow.
		container: { overflow: "visible" },
		action: {
			alignItems: "center",
			justifyContent: "center",
			gap: spacing.xs,
			marginLeft: spacing.sm,
			paddingHorizontal: spacing.xxl,
			borderRadius: radii.card,
			backgroundColor: tones.danger.tint,
		},
	});
}
