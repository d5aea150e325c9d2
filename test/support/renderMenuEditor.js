import { screen } from "@testing-library/react-native";

import { buildMenuItem, buildModifierGroup } from "../factories/menus";
import { buildRestaurant } from "../factories/restaurants";
import { renderApp } from "./renderApp";
import { createStaffApi } from "./renderQueue";

export const ITEMS_PATH = "/merchant/restaurants/{restaurant_id}/menu-items";
export const ITEM_PATH = `${ITEMS_PATH}/{menu_item_id}`;

const MENU = [
	{ modifierGroups: [buildModifierGroup()] },
	{ name: "Miso ramen" },
	{ name: "Gyoza", category: "Sides" },
];

/** Opens the Menu tab, and resolves once it has loaded. `menu` holds buildMenuItem overrides. */
export async function renderMenuEditor({
	menu = MENU,
	isOwner = true,
	otherRestaurants = [],
} = {}) {
	const restaurant = buildRestaurant({ isOwner });
	const menuItems = menu.map((overrides) =>
		buildMenuItem({ ...overrides, restaurantId: restaurant.id }),
	);
	const app = await renderApp({
		api: createStaffApi({ merchantRestaurants: [restaurant, ...otherRestaurants], menuItems }),
		route: { name: "MerchantTabs", params: { screen: "MerchantMenu" } },
	});
	await screen.findByText(menuItems[0]?.name ?? "No dishes yet");
	return {
		...app,
		pressControl: async (label) => app.user.press(await screen.findByLabelText(label)),
	};
}
