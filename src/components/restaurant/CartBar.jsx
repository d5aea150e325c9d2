import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import Animated, { FadeInDown } from "react-native-reanimated";

import { useBottomInset } from "../../hooks/useBottomInset";
import { useFormatPrice } from "../../hooks/useFormatPrice";
import { useThemedStyles } from "../../hooks/useThemedStyles";
import { selectSubtotalCents, useCartStore } from "../../stores/useCartStore";
import { formatItemCount } from "../../utils/orderLines";
import Button from "../ui/Button";

/** The bottom padding that keeps the end of a list clear of the bar. */
export const CART_BAR_CLEARANCE = 104;

const ENTERING_ANIMATION = FadeInDown.duration(250);

/** Overlays the bottom of the screen while the cart belongs to restaurantId. */
export default function CartBar({ restaurantId }) {
	const navigation = useNavigation();
	const styles = useThemedStyles(createStyleSheet);
	const bottomInset = useBottomInset();
	const formatPrice = useFormatPrice();
	const isVisible = useCartStore((cart) => cart.restaurant?.id === restaurantId);
	const lines = useCartStore((cart) => cart.lines);
	const subtotalCents = useCartStore(selectSubtotalCents);

	if (!isVisible) {
		return null;
	}
	return (
		<Animated.View
			entering={ENTERING_ANIMATION}
			style={[styles.bar, { paddingBottom: bottomInset }]}
		>
			<Button
				label={`View cart · ${formatItemCount(lines)}`}
				trailingLabel={formatPrice(subtotalCents)}
				onPress={() => navigation.navigate("Checkout", undefined, { pop: true })}
				style={styles.button}
			/>
		</Animated.View>
	);
}

function createStyleSheet({ colors, spacing }) {
	return StyleSheet.create({
		bar: {
			position: "absolute",
			right: 0,
			bottom: 0,
			left: 0,
			borderTopWidth: 1,
			borderTopColor: colors.border,
			backgroundColor: colors.surface,
		},
		button: { marginHorizontal: spacing.page, marginVertical: spacing.md },
	});
}
