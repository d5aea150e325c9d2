import { screen } from "@testing-library/react-native";

import { useCartStore } from "../../src/stores/useCartStore";
import { buildMenuItem } from "../factories/menus";
import { buildOrderLine, buildQuote } from "../factories/orders";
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

/** Adds `lines` to the cart and opens Checkout. */
export function renderCheckout({
	state,
	api = createCheckoutApi(state),
	lines = [RAMEN_LINE],
} = {}) {
	lines.forEach((line) => useCartStore.getState().addLine(RESTAURANT, line));
	return renderApp({ api, route: { name: "Checkout" } });
}

export function findButton(name) {
	return screen.findByRole("button", { name });
}
