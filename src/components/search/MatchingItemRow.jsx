import { StyleSheet } from "react-native";

import { useFormatPrice } from "../../hooks/useFormatPrice";
import { useOpenItem } from "../../hooks/useOpenItem";
import { useThemedStyles } from "../../hooks/useThemedStyles";
import AppPressable from "../ui/AppPressable";
import AppText from "../ui/AppText";
import Icon from "../ui/Icon";

/**
 * The menu item that matches the search text. A press opens Item.
 *
 * @param {object} props
 * @param {string} props.restaurantId
 * @param {import("../../services/api/schema").MatchingMenuItem} props.menuItem
 */
export default function MatchingItemRow({ restaurantId, menuItem }) {
	const openItem = useOpenItem(restaurantId);
	const styles = useThemedStyles(createStyleSheet);
	const formatPrice = useFormatPrice();

	return (
		<AppPressable onPress={() => openItem(menuItem.id)} style={styles.row}>
			<AppText numberOfLines={2} style={styles.name}>
				{menuItem.name}
			</AppText>
			<AppText variant="bodyStrong">
				{menuItem.available ? formatPrice(menuItem.priceCents) : "Sold out"}
			</AppText>
			<Icon name="chevron-forward" size={16} color="textSecondary" />
		</AppPressable>
	);
}

function createStyleSheet({ colors, radii, spacing }) {
	return StyleSheet.create({
		row: {
			flexDirection: "row",
			alignItems: "center",
			gap: spacing.sm,
			margin: spacing.md,
			marginTop: 0,
			padding: spacing.md,
			borderRadius: radii.small,
			backgroundColor: colors.surfaceElevated,
		},
		name: { flex: 1 },
	});
}
