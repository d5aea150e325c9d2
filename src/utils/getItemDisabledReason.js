import { ERROR_MESSAGES } from "../constants/errorMessages";
import { getSelectionHint } from "./modifiers";

// The server refuses an order with more lines.
const MAX_CART_LINE_COUNT = 50;

/**
 * Returns the user's text for why `menuItem` can't be saved to `cart`, or null if it can.
 *
 * @param {object} context
 * @param {import("../services/api/schema").RestaurantResponse} context.restaurant
 * @param {import("../services/api/schema").MenuItemResponse} context.menuItem
 * @param {string[]} context.optionIds
 * @param {{restaurant: {id: string} | null, lines: object[]}} context.cart
 * @param {boolean} context.isEditing True if the save replaces a line instead of adding one.
 * @param {boolean} context.isOffline
 */
export function getItemDisabledReason({
	restaurant,
	menuItem,
	optionIds,
	cart,
	isEditing,
	isOffline,
}) {
	const isCartFull =
		cart.restaurant?.id === restaurant.id && cart.lines.length >= MAX_CART_LINE_COUNT;

	// A cached unavailableReason may be hours old, and checkout validates it again.
	if (!isEditing && !isOffline && restaurant.unavailableReason) {
		return ERROR_MESSAGES.restaurant_unavailable;
	}
	if (!isEditing && isCartFull) {
		return "Your cart is full. Remove something to add this.";
	}
	return getSelectionHint(menuItem.modifierGroups, optionIds);
}
