import { FlatList, StyleSheet, useWindowDimensions } from "react-native";

import { useAppTheme } from "../../hooks/useAppTheme";
import { useOpenItem } from "../../hooks/useOpenItem";
import { useTimeOfDay } from "../../hooks/useTimeOfDay";
import { isInTimeWindow } from "../../utils/menuItemLabels";
import { calculateItemRowHeight } from "../../utils/menuLayout";
import { CART_BAR_CLEARANCE } from "../restaurant/CartBar";
import MenuItemRow from "./MenuItemRow";

/**
 * @param {object} props
 * @param {import("../../services/api/schema").RestaurantResponse} props.restaurant
 * @param {import("../../services/api/schema").MenuItemResponse[]} props.menuItems
 * @param {import("react").ReactElement} props.emptyState
 */
export default function MenuSearchResults({ restaurant, menuItems, emptyState }) {
	const theme = useAppTheme();
	const { fontScale } = useWindowDimensions();
	const timeOfDay = useTimeOfDay(restaurant.timeZone);
	const openItem = useOpenItem(restaurant.id);

	return (
		<FlatList
			data={menuItems}
			renderItem={({ item: menuItem }) => (
				<MenuItemRow
					menuItem={menuItem}
					isServedNow={isInTimeWindow(menuItem.timeWindow, timeOfDay)}
					height={calculateItemRowHeight(menuItem, theme, fontScale)}
					onPress={openItem}
				/>
			)}
			ListEmptyComponent={emptyState}
			keyboardShouldPersistTaps="handled"
			keyboardDismissMode="on-drag"
			contentContainerStyle={styles.content}
		/>
	);
}

const styles = StyleSheet.create({
	content: { flexGrow: 1, paddingBottom: CART_BAR_CLEARANCE },
});
