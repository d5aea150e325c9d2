import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { StyleSheet } from "react-native";

import { useFormatPrice } from "../../hooks/useFormatPrice";
import { useMediaUrl } from "../../hooks/useMediaUrl";
import { useThemedStyles } from "../../hooks/useThemedStyles";
import { formatOptionStock } from "../../utils/menuStock";
import { isSoldOut } from "../../utils/modifiers";
import AppPressable from "../ui/AppPressable";
import AppText from "../ui/AppText";
import Banner from "../ui/Banner";
import Card from "../ui/Card";
import Icon from "../ui/Icon";
import ListRow from "../ui/ListRow";
import Thumbnail from "../ui/Thumbnail";
import StockControl from "./StockControl";

/**
 * @param {object} props
 * @param {import("../../services/api/schema").MenuItemResponse} props.menuItem
 * @param {boolean} props.isEditable
 * @param {(change: import("../../utils/menuStock").StockChange) => void} props.onStockChange
 * @param {(menuItemId: string) => void} props.onOptionsPress
 */
function MenuItemCard({ menuItem, isEditable, onStockChange, onOptionsPress }) {
	const { id: menuItemId, restaurantId, name } = menuItem;
	const navigation = useNavigation();
	const styles = useThemedStyles(createStyleSheet);
	const formatPrice = useFormatPrice();
	const photoUrl = useMediaUrl(menuItem.photo?.thumbnailPath);
	const price = formatPrice(menuItem.priceCents);
	const optionStock = formatOptionStock(menuItem);
	const editProps = isEditable && {
		"aria-label": `Edit ${name}, ${price}`,
		onPress: () => navigation.navigate("MenuItemEditor", { restaurantId, menuItemId }),
	};

	return (
		<Card isPadded={false} style={styles.card}>
			<ListRow
				title={name}
				subtitle={price}
				leading={
					<Thumbnail
						name={name}
						uri={photoUrl}
						illustration={menuItem.illustration}
						style={isSoldOut(menuItem) && styles.dimmed}
					/>
				}
				{...editProps}
			/>
			<StockControl
				itemOrOption={menuItem}
				onChange={(status) => onStockChange({ menuItemId, status })}
			/>
			{menuItem.available && isSoldOut(menuItem) && (
				<Banner
					tone="accent"
					message="Can't be ordered until a required option is back."
					style={styles.notice}
				/>
			)}
			{menuItem.modifierGroups.length > 0 && (
				<AppPressable
					aria-label={`${name}: ${optionStock}`}
					onPress={() => onOptionsPress(menuItemId)}
					style={styles.optionsButton}
				>
					<Icon name="options-outline" size={18} color="accent" />
					<AppText variant="captionStrong" color="accent">
						{optionStock}
					</AppText>
				</AppPressable>
			)}
		</Card>
	);
}

export default memo(MenuItemCard);

function createStyleSheet({ sizes, spacing }) {
	return StyleSheet.create({
		card: { marginBottom: spacing.md, paddingHorizontal: spacing.md, paddingBottom: spacing.md },
		dimmed: { opacity: 0.4 },
		notice: { marginTop: spacing.sm },
		optionsButton: {
			flexDirection: "row",
			alignItems: "center",
			gap: spacing.sm,
			minHeight: sizes.touchTarget,
			marginBottom: -spacing.md,
		},
	});
}
