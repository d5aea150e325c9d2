import moment from "moment";

import { formatCount } from "./formatCount";

/** @import { MenuItemResponse, ModifierOption, StockStatus } from "../services/api/schema" */
/** @typedef {{menuItemId: string, optionId?: string, status: StockStatus}} StockChange */

/**
 * @param {MenuItemResponse | ModifierOption} itemOrOption
 * @returns {StockStatus}
 */
export function getStockStatus({ available, soldOutUntil }) {
	if (available) {
		return "available";
	}
	return soldOutUntil ? "sold_out_today" : "sold_out";
}

/**
 * Returns the expected result of `change`, for display until the server responds.
 * @param {MenuItemResponse[]} menuItems
 * @param {StockChange} change
 */
export function applyStockChange(menuItems, { menuItemId, optionId, status }) {
	const stock = {
		available: status === "available",
		// An estimate: the server derives the time from the restaurant's hours.
		soldOutUntil: status === "sold_out_today" ? moment().endOf("day").toISOString() : null,
	};
	const updateGroup = (group) => ({
		...group,
		options: group.options.map((option) =>
			option.id === optionId ? { ...option, ...stock } : option,
		),
	});
	const updateItem = (menuItem) =>
		optionId
			? { ...menuItem, modifierGroups: menuItem.modifierGroups.map(updateGroup) }
			: { ...menuItem, ...stock };
	return menuItems.map((menuItem) =>
		menuItem.id === menuItemId ? updateItem(menuItem) : menuItem,
	);
}

/** Formats as "4 options" or "4 options · 1 sold out". */
export function formatOptionStock({ modifierGroups }) {
	const options = modifierGroups.flatMap((group) => group.options);
	const soldOutCount = options.filter((option) => !option.available).length;
	const total = formatCount(options.length, "option");
	return soldOutCount > 0 ? `${total} · ${soldOutCount} sold out` : total;
}
