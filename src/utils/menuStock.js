import moment from "moment";

import { STOCK_STATUSES } from "../constants/stockStatuses";
import { formatCount } from "./formatCount";
import { isSoldOut } from "./modifiers";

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

/** Returns true if `menuItem` or any of its options is out of stock. */
export function hasSoldOutStock(menuItem) {
	return !menuItem.available || listSoldOutOptions(menuItem).length > 0;
}

/** Describes what is sold out, `menuItem` or its options, or returns null if nothing is. */
export function describeSoldOutStock(menuItem) {
	if (!menuItem.available) {
		return STOCK_STATUSES[getStockStatus(menuItem)].label;
	}
	if (isSoldOut(menuItem)) {
		return "Can't be ordered: required options are out";
	}
	const soldOutCount = listSoldOutOptions(menuItem).length;
	return soldOutCount > 0 ? `${formatCount(soldOutCount, "option")} out` : null;
}

function listSoldOutOptions({ modifierGroups }) {
	return modifierGroups.flatMap((group) => group.options).filter((option) => !option.available);
}
