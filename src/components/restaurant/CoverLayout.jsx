import { useNavigation } from "@react-navigation/native";
import { LinearGradient } from "expo-linear-gradient";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { interpolate, useAnimatedStyle } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useAppTheme } from "../../hooks/useAppTheme";
import { useExposedCoverHeight } from "../../hooks/useExposedCoverHeight";
import { useThemedStyles } from "../../hooks/useThemedStyles";
import RunCartBanner from "../run/RunCartBanner";
import AppText from "../ui/AppText";
import CoverImage from "../ui/CoverImage";
import IconButton from "../ui/IconButton";
import OfflineBanner from "../ui/OfflineBanner";
import Screen from "../ui/Screen";

const TITLE_BAR_HEIGHT = 60;
const FADE_DISTANCE = 44;

const BACK_BUTTON = { icon: "chevron-back", label: "Back" };

/**
 * A screen whose cover collapses into a title bar. Its child is a scroll view that writes its
 * offset to scrollY and, if there is a cover, starts with CoverOverlap.
 *
 * @param {object} props
 * @param {string} props.restaurantId
 * @param {string} props.title Appears once the content's own heading has scrolled away.
 * @param {object} [props.coverProps] The props of CoverImage. Without them there is no cover.
 * @param {import("react-native-reanimated").SharedValue<number>} props.scrollY
 * @param {{icon: string, label: string}} [props.backButton]
 * @param {import("react").ReactNode} [props.actions] Shown at the right of the title bar.
 * @param {import("react").ReactNode} [props.footer]
 */
export default function CoverLayout({
	restaurantId,
	title,
	coverProps,
	scrollY,
	backButton = BACK_BUTTON,
	actions,
	footer,
	children,
}) {
	const navigation = useNavigation();
	const styles = useThemedStyles(createStyleSheet);
	const insets = useSafeAreaInsets();
	const [bannerHeight, setBannerHeight] = useState(0);
	const exposedHeight = useExposedCoverHeight();
	const collapseOffset = coverProps ? exposedHeight : 0;
	const fadeInStyle = useAnimatedStyle(() => ({
		opacity: interpolate(scrollY.get() - collapseOffset, [0, FADE_DISTANCE], [0, 1], "clamp"),
	}));

	return (
		<Screen
			headerVariant="none"
			isScrollable={false}
			hasTopInset={false}
			background={
				coverProps && (
					<ParallaxCover coverProps={coverProps} scrollY={scrollY} bannerHeight={bannerHeight} />
				)
			}
			footer={footer}
		>
			<View
				onLayout={({ nativeEvent }) => setBannerHeight(nativeEvent.layout.height)}
				style={{ marginTop: insets.top }}
			>
				<RunCartBanner restaurantId={restaurantId} style={styles.banner} />
				<OfflineBanner
					message="You're offline. You can still fill your cart."
					style={styles.banner}
				/>
			</View>
			<View style={styles.titleBar}>
				<IconButton {...backButton} variant="filled" onPress={() => navigation.goBack()} />
				<Animated.View aria-hidden style={[styles.title, fadeInStyle]}>
					<AppText variant="subheading" numberOfLines={1}>
						{title}
					</AppText>
				</Animated.View>
				{actions}
				<Animated.View style={[styles.border, fadeInStyle]} />
			</View>
			{children}
		</Screen>
	);
}

function ParallaxCover({ coverProps, scrollY, bannerHeight }) {
	const { colors, radii } = useAppTheme();
	const styles = useThemedStyles(createStyleSheet);
	const insets = useSafeAreaInsets();
	const exposedHeight = useExposedCoverHeight();
	// The illustrations are sized for the part of the cover below the status bar and the banners.
	const paddingTop = insets.top + bannerHeight;
	const contentHeight = TITLE_BAR_HEIGHT + exposedHeight + radii.hero;
	const height = paddingTop + contentHeight;
	const parallaxStyle = useAnimatedStyle(() => {
		const offset = scrollY.get();
		return {
			opacity: interpolate(exposedHeight - offset, [0, FADE_DISTANCE], [0, 1], "clamp"),
			// The offset is negative during an overscroll on iOS, which stretches the cover.
			transform: [
				{ translateY: -Math.max(offset, 0) / 2 },
				{ scale: 1 - Math.min(offset, 0) / height },
			],
		};
	});

	return (
		<>
			<Animated.View style={[styles.cover, parallaxStyle]}>
				<CoverImage
					{...coverProps}
					height={contentHeight}
					style={{ height, paddingTop, paddingBottom: radii.hero }}
				/>
			</Animated.View>
			{/* Keeps the status bar, whose color follows the theme, legible over any photo. */}
			<LinearGradient
				colors={[`${colors.background}B3`, `${colors.background}00`]}
				style={[styles.scrim, { height: insets.top * 1.5 }]}
			/>
		</>
	);
}

function createStyleSheet({ colors, spacing }) {
	return StyleSheet.create({
		titleBar: {
			flexDirection: "row",
			alignItems: "center",
			gap: spacing.sm,
			height: TITLE_BAR_HEIGHT,
			paddingHorizontal: spacing.page,
		},
		title: { flex: 1, marginLeft: spacing.xs },
		// A cover can have the same color as the banner.
		banner: {
			marginHorizontal: spacing.page,
			marginTop: spacing.sm,
			borderWidth: StyleSheet.hairlineWidth,
			borderColor: `${colors.textSecondary}66`,
		},
		border: {
			position: "absolute",
			right: 0,
			bottom: 0,
			left: 0,
			height: 1,
			backgroundColor: colors.border,
		},
		cover: { transformOrigin: "top" },
		scrim: { position: "absolute", top: 0, right: 0, left: 0 },
	});
}
