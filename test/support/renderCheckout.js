import { useCartStore } from "../../src/stores/useCartStore";
import { buildMenuItem } from "../factories/menus";
import { buildOrder, buildOrderLine, buildQuote } from "../factories/orders";
import { buildRestaurant } from "../factories/restaurants";
import { createInMemoryApi } from "./api/createInMemoryApi";
import { renderApp } from "./renderApp";

export const RESTAURANT = buildRestaurant();
export const RAMEN_LINE = buildOrderLine();
export const GYOZA_LINE = buildOrderLine({ name: "Gyoza", unitPriceCents: 650 });

export function createCheckoutApi(state) {
	return createInMemoryApi({
		restaurants: [RESTAURANT],
		menuItems: [buildMenuItem({ id: RAMEN_LINE.menuItemId, restaurantId: RESTAURANT.id })],
		quote: buildQuote({ lines: [RAMEN_LINE] }),
		...state,
	});
}

/** Fills the cart, and returns an API that holds its order, as after a lost response. */
export function createApiWithSubmittedOrder(overrides) {
	useCartStore.getState().addLine(RESTAURANT, RAMEN_LINE);
	useCartStore.getState().markSubmitted();
	const { orderId } = useCartStore.getState();
	const order = buildOrder({
		id: orderId,
		restaurant: RESTAURANT,
		lines: [RAMEN_LINE],
		...overrides,
	});
	return createCheckoutApi({ orders: [order] });
}

/** Adds `lines` to the cart and opens Checkout. */
export function renderCheckout({
	state,
	api = createCheckoutApi(state),
	lines = [RAMEN_LINE],
} = {}) {
	lines.forEach((line) => useCartStore.getState().addLine(RESTAURANT, line));
	return renderApp({ api, route: { name: "Checkout" } });
}
