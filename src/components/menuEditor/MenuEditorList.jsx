import { useNavigation } from "@react-navigation/native";
import { useDeferredValue, useMemo, useState } from "react";
import { FlatList, StyleSheet, View } from "react-native";

import { useOptimisticStock, useStockMutation } from "../../hooks/useMenuEditor";
import { useThemedStyles } from "../../hooks/useThemedStyles";
import { groupByCategory } from "../../utils/menuLayout";
import { listCategories } from "../../utils/menuOrder";
import { searchMenu } from "../../utils/menuSearch";
import Button from "../ui/Button";
import EmptyStateView from "../ui/EmptyStateView";
import TextField from "../ui/TextField";
import CategoryHeader from "./CategoryHeader";
import MenuActions from "./MenuActions";
import MenuItemCard from "./MenuItemCard";
import OptionStockSheet from "./OptionStockSheet";
import RenameCategorySheet from "./RenameCategorySheet";

/**
 * @param {object} props
 * @param {{id: string, isOwner: boolean}} props.restaurant
 * @param {import("../../services/api/schema").MenuItemResponse[]} props.savedItems
 * @param {import("react").ReactElement} props.refreshControl
 */
export default function MenuEditorList({ restaurant, savedItems, refreshControl }) {
	const { id: restaurantId, isOwner } = restaurant;
	const navigation = useNavigation();
	const styles = useThemedStyles(createStyleSheet);
	const [searchText, setSearchText] = useState("");
	const [optionsItemId, setOptionsItemId] = useState(null);
	const [renamedCategory, setRenamedCategory] = useState(null);
	const { mutate: changeStock } = useStockMutation(restaurantId);
	const menuItems = useOptimisticStock(restaurantId, savedItems);
	const filterText = useDeferredValue(searchText.trim());
	const rows = useMemo(() => listRows(menuItems, filterText), [menuItems, filterText]);
	const categories = listCategories(menuItems);
	const optionsItem = menuItems.find(({ id }) => id === optionsItemId);
	const hasMenuActions = isOwner && filterText === "";

	function renderRow({ item: { section, menuItem } }) {
		return section ? (
			<CategoryHeader
				restaurantId={restaurantId}
				section={section}
				isEditable={hasMenuActions}
				onRename={setRenamedCategory}
			/>
		) : (
			<MenuItemCard
				menuItem={menuItem}
				isEditable={isOwner}
				onStockChange={changeStock}
				onOptionsPress={setOptionsItemId}
			/>
		);
	}

	return (
		<>
			<View style={styles.toolbar}>
				<TextField
					label="Search the menu"
					isLabelHidden
					isClearable
					icon="search"
					autoComplete="off"
					autoCorrect={false}
					returnKeyType="search"
					value={searchText}
					onChangeText={setSearchText}
					style={styles.searchField}
				/>
				{isOwner && (
					<Button
						label="Add"
						aria-label="Add a dish"
						icon="add"
						onPress={() => navigation.navigate("MenuItemEditor", { restaurantId })}
					/>
				)}
			</View>
			<FlatList
				data={rows}
				renderItem={renderRow}
				windowSize={7}
				keyboardShouldPersistTaps="handled"
				keyboardDismissMode="on-drag"
				refreshControl={refreshControl}
				ListHeaderComponent={
					hasMenuActions ? (
						<MenuActions restaurant={restaurant} categoryCount={categories.length} />
					) : null
				}
				ListEmptyComponent={
					<EmptyStateView
						illustration="fork-and-knife-with-plate"
						title="No dishes match"
						message="Check the spelling, or try a shorter word."
					/>
				}
				contentContainerStyle={styles.listContent}
			/>
			{optionsItem && (
				<OptionStockSheet menuItem={optionsItem} onHidden={() => setOptionsItemId(null)} />
			)}
			{renamedCategory !== null && (
				<RenameCategorySheet
					restaurantId={restaurantId}
					category={renamedCategory}
					categories={categories}
					onHidden={() => setRenamedCategory(null)}
				/>
			)}
		</>
	);
}

function listRows(menuItems, text) {
	const matches = text ? searchMenu(menuItems, { text, dietaryTags: [] }) : menuItems;
	return groupByCategory(matches).flatMap((section) => [
		{ key: section.key, section },
		...section.menuItems.map((menuItem) => ({ key: menuItem.id, menuItem })),
	]);
}

function createStyleSheet({ spacing }) {
	return StyleSheet.create({
		toolbar: {
			flexDirection: "row",
			gap: spacing.sm,
			paddingHorizontal: spacing.page,
			paddingVertical: spacing.sm,
		},
		searchField: { flex: 1 },
		listContent: { flexGrow: 1, paddingHorizontal: spacing.page, paddingBottom: spacing.page },
	});
}
