import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { StyleSheet, View } from "react-native";

import { useFormatPrice } from "../../hooks/useFormatPrice";
import { useMediaUrl } from "../../hooks/useMediaUrl";
import { useThemedStyles } from "../../hooks/useThemedStyles";
import { describeSoldOutStock } from "../../utils/menuStock";
import { isSoldOut } from "../../utils/modifiers";
import AppPressable from "../ui/AppPressable";
import AppText from "../ui/AppText";
import IconButton from "../ui/IconButton";
import Thumbnail from "../ui/Thumbnail";
import StockSwitch from "./StockSwitch";

/**
 * @param {object} props
 * @param {import("../../services/api/schema").MenuItemResponse} props.menuItem
 * @param {boolean} props.isEditable If false, the whole row calls `onStockPress`.
 * @param {(menuItemId: string) => void} props.onStockPress
 */
function MenuEditorRow({ menuItem, isEditable, onStockPress }) {
	const { id: menuItemId, restaurantId, name } = menuItem;
	const navigation = useNavigation();
	const styles = useThemedStyles(createStyleSheet);
	const formatPrice = useFormatPrice();
	const photoUrl = useMediaUrl(menuItem.photo?.thumbnailPath);
	const price = formatPrice(menuItem.priceCents);
	const stockText = describeSoldOutStock(menuItem);
	const summary = [name, price, stockText].filter(Boolean).join(", ");
	const openEditor = () => navigation.navigate("MenuItemEditor", { restaurantId, menuItemId });
	const openStock = () => onStockPress(menuItemId);

	return (
		<View style={styles.row}>
			<AppPressable
				aria-label={isEditable ? `Edit ${summary}` : summary}
				onPress={isEditable ? openEditor : openStock}
				style={styles.summary}
			>
				<Thumbnail
					name={name}
					uri={photoUrl}
					illustration={menuItem.illustration}
					size={56}
					style={isSoldOut(menuItem) && styles.dimmed}
				/>
				<View style={styles.texts}>
					<AppText variant="bodyStrong" numberOfLines={3}>
						{name}
					</AppText>
					<AppText variant="caption" color="textSecondary">
						{price}
					</AppText>
					{stockText && (
						<AppText variant="caption" color="accent">
							{stockText}
						</AppText>
					)}
				</View>
			</AppPressable>
			<StockSwitch menuItem={menuItem} />
			<IconButton
				icon="ellipsis-vertical"
				iconSize={18}
				color="textSecondary"
				label={`More stock choices for ${name}`}
				onPress={openStock}
				style={styles.moreButton}
			/>
		</View>
	);
}

export default memo(MenuEditorRow);

function createStyleSheet({ colors, spacing }) {
	return StyleSheet.create({
		row: { flexDirection: "row", borderBottomWidth: 1, borderBottomColor: colors.border },
		summary: {
			flex: 1,
			flexDirection: "row",
			alignItems: "center",
			gap: spacing.md,
			paddingVertical: spacing.sm,
			paddingRight: spacing.sm,
		},
		texts: { flex: 1, gap: 2 },
		moreButton: { alignSelf: "center", marginRight: -spacing.md },
		dimmed: { opacity: 0.4 },
	});
}
