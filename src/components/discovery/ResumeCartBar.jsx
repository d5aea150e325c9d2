import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import { useAppTheme } from "../../hooks/useAppTheme";
import { useFormatPrice } from "../../hooks/useFormatPrice";
import { useThemedStyles } from "../../hooks/useThemedStyles";
import { selectSubtotalCents, useCartStore } from "../../stores/useCartStore";
import { formatItemCount } from "../../utils/orderLines";
import AppPressable from "../ui/AppPressable";
import AppText from "../ui/AppText";
import Gradient from "../ui/Gradient";
import Icon from "../ui/Icon";

/** Names the cart's restaurant and opens Checkout. Renders nothing while the cart is empty. */
export default function ResumeCartBar() {
	const navigation = useNavigation();
	const { gradients } = useAppTheme();
	const styles = useThemedStyles(createStyleSheet);
	const formatPrice = useFormatPrice();
	const cart = useCartStore();

	if (!cart.restaurant) {
		return null;
	}
	return (
		<AppPressable onPress={() => navigation.navigate("Checkout")} style={styles.bar}>
			<Gradient colors={gradients.primary} style={styles.content}>
				<Icon name="bag-handle" size={22} color="onPrimary" />
				<View style={styles.texts}>
					<AppText variant="bodyStrong" color="onPrimary">
						{`Your cart · ${formatItemCount(cart.lines)}`}
					</AppText>
					<AppText variant="caption" color="onPrimary" numberOfLines={1}>
						{`From ${cart.restaurant.name}`}
					</AppText>
				</View>
				<AppText variant="subheading" color="onPrimary">
					{formatPrice(selectSubtotalCents(cart))}
				</AppText>
			</Gradient>
		</AppPressable>
	);
}

function createStyleSheet({ colors, radii, spacing }) {
	return StyleSheet.create({
		bar: {
			paddingHorizontal: spacing.page,
			paddingVertical: spacing.sm,
			borderTopWidth: 1,
			borderTopColor: colors.border,
		},
		content: {
			flexDirection: "row",
			alignItems: "center",
			gap: spacing.md,
			paddingHorizontal: spacing.lg,
			paddingVertical: spacing.sm,
			borderRadius: radii.control,
		},
		texts: { flex: 1 },
	});
}
