import { randomUUID } from "node:crypto";

import { acceptOrder, markOrderCollected, markOrderReady } from "./merchantQueue";

/** Returns one line of `menuItem`, with the first options that its groups require. */
export function buildCartLine(menuItem, overrides) {
	const options = menuItem.modifierGroups.flatMap((group) => group.options.slice(0, group.min));
	return {
		menuItemId: menuItem.id,
		quantity: 1,
		chosenOptions: options.map((option) => option.id),
		...overrides,
	};
}

/** Pays the quoted total with the default card. Without `lines`, it orders the first menu item. */
export async function placeOrder(customer, { restaurant, menuItems }, cartOverrides) {
	const cart = {
		restaurantId: restaurant.id,
		lines: [buildCartLine(menuItems[0])],
		...cartOverrides,
	};
	const { totalCents } = await customer.api.post("/orders/quote", cart);
	return customer.api.post("/orders", {
		...cart,
		id: randomUUID(),
		expectedTotalCents: totalCents,
	});
}

/** Places an order as `placeOrder` does, and advances it to collected. */
export async function placeCollectedOrder(customer, merchant, cartOverrides) {
	const order = await placeOrder(customer, merchant, cartOverrides);
	await acceptOrder(merchant.owner, order);
	await markOrderReady(merchant.owner, order);
	await markOrderCollected(merchant.owner, order);
	return order;
}
