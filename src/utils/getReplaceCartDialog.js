import { formatItemCount } from "./orderLines";

/**
 * Returns the ConfirmDialog props that ask before `cart` is discarded.
 * @param {string} cause The user's text for the action, such as "Reordering".
 */
export function getReplaceCartDialog({ lines, restaurant }, cause) {
	return {
		title: "Replace your cart?",
		message: `You have ${formatItemCount(lines)} from ${restaurant.name} in your cart. ${cause} starts a new one.`,
		confirmLabel: "Replace cart",
		cancelLabel: "Keep my cart",
		isDestructive: true,
	};
}
