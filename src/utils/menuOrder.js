import { groupByCategory } from "./menuLayout";

/** @import { MenuItemResponse } from "../services/api/schema" */
/** @typedef {{key: string, title: string, menuItems: MenuItemResponse[]}} SortEntry */

/** @param {MenuItemResponse[]} menuItems */
export function listCategories(menuItems) {
	return [...new Set(menuItems.map((menuItem) => menuItem.category))];
}

/**
 * Returns an entry for each item of `category` or, without `category`, for each category.
 * @returns {SortEntry[]}
 */
export function listSortEntries(menuItems, category) {
	if (!category) {
		return groupByCategory(menuItems);
	}
	return menuItems
		.filter((menuItem) => menuItem.category === category)
		.map((menuItem) => ({ key: menuItem.id, title: menuItem.name, menuItems: [menuItem] }));
}

export function moveEntry(entries, fromIndex, toIndex) {
	const otherEntries = entries.filter((_, index) => index !== fromIndex);
	return [...otherEntries.slice(0, toIndex), entries[fromIndex], ...otherEntries.slice(toIndex)];
}

/** Returns the ids of the whole menu, given a permutation of `listSortEntries(menuItems, category)`. */
export function listSortedItemIds(menuItems, category, entries) {
	const sections = category
		? groupByCategory(menuItems).flatMap((section) =>
				section.title === category ? entries : section,
			)
		: entries;
	return sections.flatMap((section) => section.menuItems.map((menuItem) => menuItem.id));
}

/** Items that are missing from `menuItemIds` come last. */
export function sortItemsByIds(menuItems, menuItemIds) {
	const indexesById = new Map(menuItemIds.map((id, index) => [id, index]));
	const getIndex = ({ id }) => indexesById.get(id) ?? menuItemIds.length;
	return [...menuItems].sort((first, second) => getIndex(first) - getIndex(second));
}
