import { act, screen } from "@testing-library/react-native";

import { useCartStore } from "../../src/stores/useCartStore";
import { createCartLine } from "../../src/utils/modifiers";
import { buildRestaurant } from "../factories/restaurants";
import { createInMemoryApi } from "./api/createInMemoryApi";
import { renderApp } from "./renderApp";

export const MENU_ROUTE = "GET /restaurants/{restaurant_id}/menu";

export function createMenuApi(restaurant, menuItems) {
	return createInMemoryApi({
		restaurants: [restaurant],
		menuItems: menuItems.map((menuItem) => ({ ...menuItem, restaurantId: restaurant.id })),
	});
}

/** Opens the Restaurant screen, and resolves once it has loaded. */
export async function renderRestaurantScreen({ restaurant = buildRestaurant(), menuItems }) {
	const result = await renderApp({
		api: createMenuApi(restaurant, menuItems),
		route: { name: "Restaurant", params: { restaurantId: restaurant.id } },
	});
	await screen.findByTestId("menu-list");
	return { ...result, restaurant };
}

export function addToCart(restaurant, menuItem, formValues) {
	const line = createCartLine(menuItem, { optionIds: [], quantity: 1, note: "", ...formValues });
	act(() => useCartStore.getState().addLine(restaurant, line));
}
