import { screen } from "@testing-library/react-native";

import { buildMenuItem } from "../../factories/menus";
import { buildRestaurant } from "../../factories/restaurants";
import { createMenuApi, renderRestaurantScreen } from "../../support/menuScreens";
import { enableAirplaneMode } from "../../support/network";
import { expectRoute, renderApp } from "../../support/renderApp";

const FAVORITE_ROUTE = "PUT /restaurants/{restaurant_id}/favorite";
const FAVORITE_LABEL = "Favourite Kumo Noodle Bar";

const ramen = buildMenuItem();
const dessert = buildMenuItem({ name: "Crème brûlée", dietaryTags: ["vegetarian"] });
const menuItems = [ramen, dessert];

test("the menu is shown while the popular items are still loading", async () => {
	const restaurant = buildRestaurant();
	const api = createMenuApi(restaurant, menuItems);
	api.holdRoute("GET /restaurants/{restaurant_id}/popular-items");

	await renderApp({ api, route: { name: "Restaurant", params: { restaurantId: restaurant.id } } });

	expect(await screen.findByText(ramen.name)).toBeOnTheScreen();
});

test("a restaurant with loyalty shows the stamp progress", async () => {
	await renderRestaurantScreen({
		restaurant: buildRestaurant({ loyaltyEnabled: true, stamps: 7 }),
		menuItems,
	});

	expect(screen.getByText("1 more stamp to $8 of free food")).toBeOnTheScreen();
});

test("an item of a cached menu can be added to the cart offline", async () => {
	const { api, user } = await renderRestaurantScreen({ menuItems });
	enableAirplaneMode(api);
	await user.press(screen.getByText(ramen.name));

	await user.press(await screen.findByRole("button", { name: /Add to cart/ }));

	expect(await screen.findByText("View cart · 1 item")).toBeOnTheScreen();
	expect(screen.getByText(/You're offline/)).toBeOnTheScreen();
});

test("a cached closed status does not disable Add to cart offline", async () => {
	const restaurant = buildRestaurant({ isOpen: false, unavailableReason: "closed" });
	const { api, user } = await renderRestaurantScreen({ restaurant, menuItems });
	enableAirplaneMode(api);

	await user.press(screen.getByText(ramen.name));

	expect(await screen.findByRole("button", { name: /Add to cart/ })).toBeEnabled();
});

describe("favorite button", () => {
	test("is checked here and on Home before the server responds", async () => {
		const { api, user } = await renderRestaurantScreen({ menuItems });
		api.holdRoute(FAVORITE_ROUTE);

		await user.press(screen.getByLabelText(FAVORITE_LABEL));

		expect(
			await screen.findByRole("checkbox", { name: FAVORITE_LABEL, checked: true }),
		).toBeOnTheScreen();
		await user.press(screen.getByLabelText("Back"));
		await expectRoute("Home");
		expect(screen.getByLabelText(FAVORITE_LABEL)).toBeChecked();
	});

	test("rolls back with a toast after a failure", async () => {
		const { api, user } = await renderRestaurantScreen({ menuItems });
		api.failRoute(FAVORITE_ROUTE);
		// A successful refetch would hide a missing rollback.
		api.holdRoute("GET /restaurants/{restaurant_id}");

		await user.press(screen.getByLabelText(FAVORITE_LABEL));

		expect(await screen.findByText("Couldn't update your favourites")).toBeOnTheScreen();
		expect(
			await screen.findByRole("checkbox", { name: FAVORITE_LABEL, checked: false }),
		).toBeOnTheScreen();
	});
});

describe("menu search", () => {
	async function renderMenuSearch() {
		const { user } = await renderRestaurantScreen({ menuItems });
		await user.press(screen.getByLabelText("Search the menu"));
		return { user, searchField: await screen.findByPlaceholderText("Search Kumo Noodle Bar") };
	}

	test("a match opens its item", async () => {
		const { user, searchField } = await renderMenuSearch();
		await user.paste(searchField, "CREME");

		await user.press(screen.getByRole("button", { name: /\$14\.50/ }));

		await expectRoute("Item", { menuItemId: dessert.id });
	});

	test("a dietary chip hides the items without its tag", async () => {
		const { user } = await renderMenuSearch();

		await user.press(screen.getByRole("checkbox", { name: "Vegetarian" }));

		expect(screen.getByText(dessert.name)).toBeOnTheScreen();
		expect(screen.queryByText(ramen.name)).not.toBeOnTheScreen();
	});

	test("the no-match state restores the whole menu", async () => {
		const { user, searchField } = await renderMenuSearch();
		await user.paste(searchField, "pizza");

		await user.press(await screen.findByRole("button", { name: "Show the whole menu" }));

		expect(await screen.findByText(ramen.name)).toBeOnTheScreen();
	});
});
