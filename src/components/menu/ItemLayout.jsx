import { useEffect, useRef } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import Animated, { useAnimatedScrollHandler, useSharedValue } from "react-native-reanimated";

import { useMediaUrl } from "../../hooks/useMediaUrl";
import { useThemedStyles } from "../../hooks/useThemedStyles";
import { hasImage } from "../../utils/menuLayout";
import CoverLayout from "../restaurant/CoverLayout";
import CoverOverlap from "../restaurant/CoverOverlap";
import ItemSummary from "./ItemSummary";

const CLOSE_BUTTON = { icon: "close", label: "Close" };

/**
 * Shows the image and summary of menuItem above children.
 *
 * @param {object} props
 * @param {import("../../services/api/schema").MenuItemResponse} props.menuItem
 * @param {import("../../services/api/schema").RestaurantResponse} props.restaurant
 * @param {import("react").ReactNode} [props.footer]
 */
export default function ItemLayout({ menuItem, restaurant, footer, children }) {
	const { name, photo, illustration } = menuItem;
	const styles = useThemedStyles(createStyleSheet);
	const photoUrl = useMediaUrl(photo?.headerPath);
	const scrollViewRef = useRef(null);
	const scrollY = useSharedValue(0);
	const handleScroll = useAnimatedScrollHandler(({ contentOffset }) => {
		scrollY.set(contentOffset.y);
	});

	// The only text field is the last one, which the keyboard and the footer would cover.
	useEffect(() => {
		const subscription = Keyboard.addListener("keyboardDidShow", () =>
			scrollViewRef.current.scrollToEnd(),
		);
		return () => subscription.remove();
	}, []);

	const coverProps = { seed: name, uri: photoUrl, cuisineId: restaurant.cuisines[0], illustration };
	const SummaryContainer = hasImage(menuItem) ? CoverOverlap : View;

	return (
		<CoverLayout
			restaurantId={restaurant.id}
			title={name}
			coverProps={hasImage(menuItem) ? coverProps : undefined}
			scrollY={scrollY}
			backButton={CLOSE_BUTTON}
			footer={footer}
		>
			<Animated.ScrollView
				ref={scrollViewRef}
				keyboardShouldPersistTaps="handled"
				showsVerticalScrollIndicator={false}
				onScroll={handleScroll}
				contentContainerStyle={styles.scrollContent}
			>
				<SummaryContainer>
					<ItemSummary menuItem={menuItem} timeZone={restaurant.timeZone} />
				</SummaryContainer>
				<View style={styles.content}>{children}</View>
			</Animated.ScrollView>
		</CoverLayout>
	);
}

function createStyleSheet({ colors, spacing }) {
	return StyleSheet.create({
		scrollContent: { flexGrow: 1 },
		content: {
			flexGrow: 1,
			gap: spacing.md,
			padding: spacing.page,
			backgroundColor: colors.background,
		},
	});
}
