import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from "react-native";
import { GestureDetector, GestureHandlerRootView } from "react-native-gesture-handler";
import Animated from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useSwipeToDismiss } from "../../hooks/useSwipeToDismiss";
import { useThemedStyles } from "../../hooks/useThemedStyles";
import AppText from "../ui/AppText";
import IconButton from "../ui/IconButton";
import AppModal from "./AppModal";

/**
 * A modal sheet as tall as its children, which scroll if they overflow.
 *
 * @param {object} props
 * @param {boolean} props.isVisible
 * @param {string} props.title
 * @param {() => void} props.onClose
 * @param {() => void} [props.onHidden] Called after the exit animation. Open a following modal from
 *   here, because iOS presents one at a time.
 * @param {import("react").ReactNode} [props.footer] Stays above the keyboard and the home bar.
 */
export default function BottomSheet({ isVisible, onClose, onHidden, ...contentProps }) {
	const styles = useThemedStyles(createStyleSheet);

	return (
		<AppModal isVisible={isVisible} onClose={onClose} onHidden={onHidden} style={styles.modal}>
			<SheetContent onClose={onClose} {...contentProps} />
		</AppModal>
	);
}

function SheetContent({ title, onClose, footer, children }) {
	const styles = useThemedStyles(createStyleSheet);
	const insets = useSafeAreaInsets();
	const { swipeGesture, swipeStyle } = useSwipeToDismiss(onClose);

	return (
		// react-native-modal's avoidKeyboard has no effect on Android.
		<KeyboardAvoidingView
			behavior="padding"
			keyboardVerticalOffset={-insets.bottom}
			style={[styles.container, { paddingTop: insets.top }]}
		>
			{/* On Android a modal is a separate window, outside the app's gesture root. A pan is
			    measured relative to this root, so it must not move with the sheet. */}
			<GestureHandlerRootView style={styles.gestureRoot}>
				<Animated.View style={[styles.sheet, { paddingBottom: insets.bottom }, swipeStyle]}>
					<GestureDetector gesture={swipeGesture}>
						<View>
							<View style={styles.dragHandle} />
							<View style={styles.header}>
								<AppText role="heading" variant="heading" style={styles.title}>
									{title}
								</AppText>
								<IconButton icon="close" variant="filled" label="Close" onPress={onClose} />
							</View>
						</View>
					</GestureDetector>
					<ScrollView
						alwaysBounceVertical={false}
						keyboardShouldPersistTaps="handled"
						contentContainerStyle={styles.content}
					>
						{children}
					</ScrollView>
					{footer ? <View style={styles.footer}>{footer}</View> : null}
				</Animated.View>
			</GestureHandlerRootView>
		</KeyboardAvoidingView>
	);
}

function createStyleSheet({ colors, radii, spacing }) {
	return StyleSheet.create({
		modal: { margin: 0 },
		container: { flex: 1, justifyContent: "flex-end", pointerEvents: "box-none" },
		gestureRoot: {
			flexShrink: 1,
			alignSelf: "center",
			width: "100%",
			maxWidth: 560,
			marginTop: spacing.xxl,
		},
		sheet: {
			flexShrink: 1,
			borderTopLeftRadius: radii.hero,
			borderTopRightRadius: radii.hero,
			backgroundColor: colors.surface,
		},
		dragHandle: {
			alignSelf: "center",
			width: 36,
			height: 4,
			marginTop: spacing.sm,
			borderRadius: radii.pill,
			backgroundColor: colors.controlOutline,
		},
		header: {
			flexDirection: "row",
			alignItems: "center",
			gap: spacing.md,
			paddingHorizontal: spacing.page,
			paddingVertical: spacing.xs,
		},
		title: { flex: 1 },
		content: { gap: spacing.md, padding: spacing.page, paddingTop: spacing.sm },
		footer: {
			gap: spacing.sm,
			paddingHorizontal: spacing.page,
			paddingVertical: spacing.md,
			borderTopWidth: 1,
			borderTopColor: colors.border,
		},
	});
}
