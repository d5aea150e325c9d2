import { groupByCategory } from "./menuLayout";
import { hasSoldOutStock } from "./menuStock";

/** @import { MenuSection } from "./menuLayout" */

/** @returns {(MenuSection & {category?: string})[]} All items, the sold-out ones, then each category. */
export function listMenuFilters(menuItems) {
	const soldOutItems = menuItems.filter(hasSoldOutStock);
	const soldOutTitle = soldOutItems.length > 0 ? `Sold out (${soldOutItems.length})` : "Sold out";
	return [
		{ key: "all", title: "All", menuItems },
		{ key: "soldOut", title: soldOutTitle, menuItems: soldOutItems },
		...groupByCategory(menuItems).map((section) => ({ ...section, category: section.title })),
	];
}

/** Flattens `menuItems` into list rows: `{key, section}` for a heading, then `{key, menuItem}`. */
export function listMenuEditorRows(menuItems) {
	return groupByCategory(menuItems).flatMap((section) => [
		{ key: section.key, section },
		...section.menuItems.map((menuItem) => ({ key: menuItem.id, menuItem })),
	]);
}
