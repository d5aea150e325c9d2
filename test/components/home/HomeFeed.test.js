import { screen, waitFor } from "@testing-library/react-native";

import { buildMenuItem } from "../../factories/menus";
import { buildOrder } from "../../factories/orders";
import { buildRestaurant } from "../../factories/restaurants";
import { createInMemoryApi } from "../../support/api/createInMemoryApi";
import { addToCart } from "../../support/menuScreens";
import { expectRoute, renderApp } from "../../support/renderApp";

test("restaurants, runs, orders and invitations are requested in parallel", async () => {
	const api = createInMemoryApi();
	api.holdRoute("GET /restaurants");
	api.holdRoute("GET /orders");
	api.holdRoute("GET /runs");
	api.holdRoute("GET /invitations");

	await renderApp({ api });

	await waitFor(() => {
		const statuses = api.getRequests("GET /orders").map(({ query }) => query.status);
		expect(new Set(statuses)).toEqual(new Set(["active", "past"]));
		expect(api.getRequests("GET /restaurants")).not.toHaveLength(0);
		expect(api.getRequests("GET /runs")).not.toHaveLength(0);
		expect(api.getRequests("GET /invitations")).not.toHaveLength(0);
	});
});

test("an active order's card opens OrderStatus", async () => {
	const order = buildOrder();
	const { user } = await renderApp({ state: { orders: [order] } });

	await user.press(await screen.findByText("Kumo Noodle Bar"));

	await expectRoute("OrderStatus", { orderId: order.id });
});

test("a new restaurant has the New badge", async () => {
	await renderApp({ state: { restaurants: [buildRestaurant({ isNew: true })] } });

	expect(await screen.findByText("New")).toBeOnTheScreen();
});

test("a rewards event updates the stamp badge", async () => {
	const restaurant = buildRestaurant({ loyaltyEnabled: true, stamps: 6 });
	const { api } = await renderApp({ state: { restaurants: [restaurant] } });
	await screen.findByText("6/8");
	api.state.restaurants[0].stamps = 7;

	api.events.publish({ type: "rewards", id: restaurant.id });

	expect(await screen.findByText("7/8")).toBeOnTheScreen();
});

test("the cart bar opens Checkout", async () => {
	const restaurant = buildRestaurant();
	const menuItem = buildMenuItem({ restaurantId: restaurant.id });
	const { user } = await renderApp({ state: { restaurants: [restaurant], menuItems: [menuItem] } });
	addToCart(restaurant, menuItem);

	await user.press(screen.getByText("Your cart · 1 item"));

	await expectRoute("Checkout");
});

test("the search field opens Search", async () => {
	const { user } = await renderApp();

	await user.press(screen.getByText("Places, dishes or cuisines"));

	await expectRoute("Search");
});
