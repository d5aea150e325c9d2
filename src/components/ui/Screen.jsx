import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useBottomInset } from "../../hooks/useBottomInset";
import { useThemedStyles } from "../../hooks/useThemedStyles";
import OfflineBanner from "./OfflineBanner";
import ScreenHeader from "./ScreenHeader";

/**
 * The root of every screen: safe areas, header, content, footer and keyboard avoidance.
 *
 * @param {object} props
 * @param {string} [props.title]
 * @param {string} [props.overline] Shown above the title.
 * @param {"compact" | "large" | "none"} [props.headerVariant] "large" is for tab roots.
 * @param {() => void} [props.onBack] Replaces the back button's navigation.goBack.
 * @param {import("react").ReactNode} [props.headerAction] Shown at the right of the header.
 * @param {boolean} [props.isScrollable] If true, children scroll, with page margins and a gap
 *   between them. Pass false for a list, which scrolls and pads itself.
 * @param {boolean} [props.hasTopInset] Pass false to draw under the status bar. The screen then
 *   renders its own OfflineBanner.
 * @param {string} [props.offlineMessage] Replaces the default text of OfflineBanner.
 * @param {import("react").ReactNode} [props.background] Drawn behind the header and the content.
 * @param {import("react").ReactNode} [props.footer] Stays above the keyboard and the home bar.
 */
export default function Screen({
	title,
	overline,
	headerVariant = "compact",
	onBack,
	headerAction,
	isScrollable = true,
	hasTopInset = true,
	offlineMessage,
	background,
	footer,
	children,
}) {
	const styles = useThemedStyles(createStyleSheet);
	const insets = useSafeAreaInsets();
	const bottomInset = useBottomInset();
	const safeAreaStyle = {
		paddingTop: hasTopInset ? insets.top : 0,
		paddingLeft: insets.left,
		paddingRight: insets.right,
	};
	const contentInsetStyle = { paddingBottom: footer ? 0 : bottomInset };

	return (
		// An edge-to-edge Android window is not resized for the keyboard, so both platforms need
		// "padding". The negative offset removes bottomInset, which the keyboard covers.
		<KeyboardAvoidingView
			behavior="padding"
			keyboardVerticalOffset={-bottomInset}
			style={[styles.screen, safeAreaStyle]}
		>
			{background ? <View style={StyleSheet.absoluteFill}>{background}</View> : null}
			{headerVariant !== "none" && (
				<ScreenHeader
					variant={headerVariant}
					title={title}
					overline={overline}
					onBack={onBack}
					action={headerAction}
				/>
			)}
			{hasTopInset && <OfflineBanner message={offlineMessage} style={styles.offlineBanner} />}
			{isScrollable ? (
				<ScrollView
					keyboardShouldPersistTaps="handled"
					contentContainerStyle={[styles.scrollContainer, contentInsetStyle]}
				>
					<View style={styles.scrollContent}>{children}</View>
				</ScrollView>
			) : (
				<View style={[styles.fixedContent, contentInsetStyle]}>{children}</View>
			)}
			{footer ? (
				<View style={[styles.footer, { paddingBottom: bottomInset }]}>
					<View style={styles.footerContent}>{footer}</View>
				</View>
			) : null}
		</KeyboardAvoidingView>
	);
}

function createStyleSheet({ colors, spacing }) {
	return StyleSheet.create({
		screen: { flex: 1, backgroundColor: colors.background },
		offlineBanner: { marginHorizontal: spacing.page, marginVertical: spacing.xs },
		scrollContainer: { flexGrow: 1 },
		scrollContent: { flexGrow: 1, gap: spacing.md, padding: spacing.page, paddingTop: spacing.sm },
		fixedContent: { flex: 1 },
		footer: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.surface },
		footerContent: {
			gap: spacing.sm,
			paddingHorizontal: spacing.page,
			paddingVertical: spacing.md,
		},
	});
}
