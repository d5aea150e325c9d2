import { useDeferredValue, useMemo, useState } from "react";
import { FlatList, StyleSheet } from "react-native";

import { useOptimisticStock } from "../../hooks/useMenuEditor";
import { useModalSequence } from "../../hooks/useModalSequence";
import { useThemedStyles } from "../../hooks/useThemedStyles";
import { listMenuEditorRows, listMenuFilters } from "../../utils/menuEditorRows";
import { listCategories } from "../../utils/menuOrder";
import { searchMenu } from "../../utils/menuSearch";
import CategoryTabs from "../menu/CategoryTabs";
import EmptyStateView from "../ui/EmptyStateView";
import CategoryHeader from "./CategoryHeader";
import CategoryModals from "./CategoryModals";
import MenuEditorRow from "./MenuEditorRow";
import MenuToolbar from "./MenuToolbar";
import StockSheet from "./StockSheet";

const TABS_HEIGHT = 46;
const NO_MATCHES_STATE = {
	illustration: "magnifying-glass-tilted-left",
	title: "No dishes match",
	message: "Check the spelling, or try a shorter word.",
};
const NOTHING_SOLD_OUT_STATE = {
	illustration: "check-mark-button",
	title: "Everything is in stock",
	message: "Dishes that run out are listed here, ready to restock.",
};

/**
 * @param {object} props
 * @param {import("../../services/api/schema").MerchantRestaurantResponse} props.restaurant
 * @param {import("../../services/api/schema").MenuItemResponse[]} props.savedItems
 * @param {import("react").ReactElement} props.refreshControl
 */
export default function MenuEditorList({ restaurant, savedItems, refreshControl }) {
	const { id: restaurantId, isOwner } = restaurant;
	const styles = useThemedStyles(createStyleSheet);
	const [inputText, setInputText] = useState("");
	const [filterKey, setFilterKey] = useState(null);
	const [stockItemId, setStockItemId] = useState(null);
	const [editedSection, setEditedSection] = useState(null);
	const categoryModals = useModalSequence();
	const searchText = useDeferredValue(inputText.trim());
	const menuItems = useOptimisticStock(restaurantId, savedItems);
	const filters = useMemo(() => listMenuFilters(menuItems), [menuItems]);
	const filter = filters.find(({ key }) => key === filterKey) ?? filters[0];
	const rows = useMemo(
		() =>
			listMenuEditorRows(
				searchText
					? searchMenu(menuItems, { text: searchText, dietaryTags: [] })
					: filter.menuItems,
			),
		[menuItems, filter, searchText],
	);
	const categories = listCategories(menuItems);
	const stockItem = menuItems.find(({ id }) => id === stockItemId);

	function editCategory(section) {
		setEditedSection(section);
		categoryModals.openModal("edit");
	}

	function renderRow({ item: { section, menuItem } }) {
		return section ? (
			<CategoryHeader
				restaurantId={restaurantId}
				section={section}
				isEditable={isOwner && !searchText && filter.key !== "soldOut"}
				onEditPress={() => editCategory(section)}
			/>
		) : (
			<MenuEditorRow menuItem={menuItem} isEditable={isOwner} onStockPress={setStockItemId} />
		);
	}

	return (
		<>
			<MenuToolbar
				restaurant={restaurant}
				categoryCount={categories.length}
				defaultCategory={filter.category}
				searchText={inputText}
				onSearchTextChange={setInputText}
			/>
			{!searchText && (
				<CategoryTabs
					sections={filters}
					activeIndex={filters.indexOf(filter)}
					height={TABS_HEIGHT}
					onSelect={(index) => setFilterKey(filters[index].key)}
				/>
			)}
			<FlatList
				// A new key resets the scroll offset.
				key={searchText ? "search" : filter.key}
				data={rows}
				renderItem={renderRow}
				initialNumToRender={14}
				windowSize={7}
				keyboardShouldPersistTaps="handled"
				keyboardDismissMode="on-drag"
				refreshControl={refreshControl}
				ListEmptyComponent={
					<EmptyStateView {...(searchText ? NO_MATCHES_STATE : NOTHING_SOLD_OUT_STATE)} />
				}
				contentContainerStyle={styles.listContent}
			/>
			{stockItem && <StockSheet menuItem={stockItem} onHidden={() => setStockItemId(null)} />}
			{editedSection && (
				<CategoryModals
					restaurantId={restaurantId}
					section={editedSection}
					categories={categories}
					modals={categoryModals}
				/>
			)}
		</>
	);
}

function createStyleSheet({ spacing }) {
	return StyleSheet.create({
		listContent: { flexGrow: 1, paddingHorizontal: spacing.page, paddingBottom: spacing.page },
	});
}
