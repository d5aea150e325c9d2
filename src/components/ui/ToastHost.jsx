import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { FadeInUp, FadeOutUp } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useAppTheme } from "../../hooks/useAppTheme";
import { useThemedStyles } from "../../hooks/useThemedStyles";
import { dismissToast, useToastStore } from "../../stores/useToastStore";
import AppPressable from "./AppPressable";
import AppText from "./AppText";
import Icon from "./Icon";
import { TONE_ICONS } from "./toneIcons";

const TOAST_DURATION_MS = 5000;

/** Renders the toast passed to showToast. Mount it once, after the navigator. */
export default function ToastHost() {
	const { tones } = useAppTheme();
	const styles = useThemedStyles(createStyleSheet);
	const insets = useSafeAreaInsets();
	const toast = useToastStore((state) => state.toast);
	useAnnouncement([toast?.title, toast?.message].filter(Boolean).join(". "));

	useEffect(() => {
		if (!toast) {
			return undefined;
		}
		const timeoutId = setTimeout(dismissToast, TOAST_DURATION_MS);
		return () => clearTimeout(timeoutId);
	}, [toast]);

	function handlePress() {
		dismissToast();
		toast.onPress?.();
	}

	if (!toast) {
		return null;
	}
	const tone = tones[toast.tone];
	return (
		<Animated.View
			role="alert"
			entering={FadeInUp}
			exiting={FadeOutUp}
			style={[styles.container, { top: insets.top }]}
		>
			<AppPressable onPress={handlePress} style={styles.toast}>
				<View style={[styles.iconCircle, { backgroundColor: tone.tint }]}>
					<Icon name={TONE_ICONS[toast.tone]} style={{ color: tone.text }} />
				</View>
				<View style={styles.texts}>
					<AppText variant="bodyStrong">{toast.title}</AppText>
					{toast.message ? (
						<AppText variant="caption" color="textSecondary">
							{toast.message}
						</AppText>
					) : null}
				</View>
				<Icon name={toast.onPress ? "chevron-forward" : "close"} size={18} color="textSecondary" />
			</AppPressable>
		</Animated.View>
	);
}

function createStyleSheet({ colors, isDark, radii, shadows, spacing }) {
	return StyleSheet.create({
		container: { position: "absolute", left: spacing.page, right: spacing.page },
		toast: {
			flexDirection: "row",
			alignItems: "center",
			gap: spacing.md,
			marginTop: spacing.sm,
			padding: spacing.md,
			borderWidth: 1,
			borderColor: colors.border,
			borderRadius: radii.card,
			backgroundColor: isDark ? colors.surfaceElevated : colors.surface,
			boxShadow: shadows.floating,
		},
		iconCircle: {
			alignItems: "center",
			justifyContent: "center",
			width: 36,
			height: 36,
			borderRadius: radii.pill,
		},
		texts: { flex: 1 },
	});
}
