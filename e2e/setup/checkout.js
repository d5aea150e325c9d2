import { randomUUID } from "node:crypto";

import { disconnectRoute, interceptRoute } from "../support/network";
import { buildCartLine } from "./orders";

const CART_STORAGE_KEY = "swingby.cart";

/** Opens Checkout with a stored cart that holds one of each of `menuItems`, in `run` if given. */
export async function openCheckout(page, customer, { restaurant, menuItems }, run = null) {
	const quote = await customer.api.post("/orders/quote", {
		restaurantId: restaurant.id,
		lines: menuItems.map((menuItem) => buildCartLine(menuItem)),
	});
	const state = {
		restaurant: { id: restaurant.id, name: restaurant.name },
		lines: quote.lines.map((line) => ({ ...line, key: randomUUID() })),
		orderId: randomUUID(),
		run,
	};
	// The script also runs on a reload, which must keep what the app has stored since.
	await page.addInitScript(
		([key, value]) => localStorage.setItem(key, localStorage.getItem(key) ?? value),
		[CART_STORAGE_KEY, JSON.stringify({ state, version: 0 })],
	);
	await page.goto("/checkout");
}

export function getPayButton(page) {
	return page.getByRole("button", { name: /^Pay \$/ });
}

/**
 * Presses Pay so that the server places the order and the app doesn't learn of it. The app's lookups
 * of the order fail until the returned function is called.
 */
export async function payWithLostResponse(page) {
	const restoreLookupRoute = await disconnectRoute(page, "GET /orders/{id}");
	const restoreOrderRoute = await interceptRoute(page, "POST /orders", async (interception) => {
		await interception.fetch();
		await interception.abort();
	});
	await getPayButton(page).click();
	await page.getByText("We couldn't confirm your payment").waitFor();
	await restoreOrderRoute();
	return restoreLookupRoute;
}

export function updateMenuItem({ owner, restaurant }, menuItem, changes) {
	return owner.api.patch(
		`/merchant/restaurants/${restaurant.id}/menu-items/${menuItem.id}`,
		changes,
	);
}

export function stopAcceptingOrders({ owner, restaurant }) {
	return owner.api.patch(`/merchant/restaurants/${restaurant.id}`, { acceptingOrders: false });
}
