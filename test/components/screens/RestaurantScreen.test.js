import { act, screen } from "@testing-library/react-native";
import { RefreshControl } from "react-native";

import { buildMenuItem } from "../../factories/menus";
import { buildRestaurant } from "../../factories/restaurants";
import {
	addToCart,
	createMenuApi,
	MENU_ROUTE,
	renderRestaurantScreen,
} from "../../support/menuScreens";
import { expectRoute, renderApp } from "../../support/renderApp";

const ramen = buildMenuItem();
const menuItems = [ramen];

describe("loading", () => {
	const restaurant = buildRestaurant();
	const route = { name: "Restaurant", params: { restaurantId: restaurant.id } };

	test("shows a skeleton while the menu loads", async () => {
		const api = createMenuApi(restaurant, menuItems);
		api.holdRoute(MENU_ROUTE);

		await renderApp({ api, route });

		expect(screen.getByRole("progressbar", { name: "Loading" })).toBeOnTheScreen();
	});

	test("Try again loads the menu after a failure", async () => {
		const api = createMenuApi(restaurant, menuItems);
		const restoreRoute = api.failRoute(MENU_ROUTE);
		const { user } = await renderApp({ api, route });
		const retryButton = await screen.findByRole("button", { name: "Try again" });
		restoreRoute();

		await user.press(retryButton);

		expect(await screen.findByText(ramen.name)).toBeOnTheScreen();
	});

	test("a failed refresh is reported and keeps the menu", async () => {
		const { api } = await renderRestaurantScreen({ menuItems });
		api.failRoute(MENU_ROUTE);

		await act(screen.getByTestId("menu-list").findByType(RefreshControl).props.onRefresh);

		expect(await screen.findByText("Couldn't refresh")).toBeOnTheScreen();
		expect(screen.getByText(ramen.name)).toBeOnTheScreen();
	});
});

describe("header", () => {
	test("shows the prep time, the street and the opening status", async () => {
		await renderRestaurantScreen({ menuItems });

		expect(screen.getByRole("button", { name: /Hours and map/ })).toHaveTextContent(
			/Ready in 12 min · 88 1st St.*Open 24 hours/,
		);
	});

	test("a closed restaurant shows a notice above its menu", async () => {
		const restaurant = buildRestaurant({ isOpen: false, unavailableReason: "closed" });

		await renderRestaurantScreen({ restaurant, menuItems });

		expect(screen.getByText("This place isn't taking orders right now")).toBeOnTheScreen();
		expect(screen.getByRole("button", { name: /Tonkotsu ramen/ })).toBeEnabled();
	});

	test("Hours and map opens the weekly hours", async () => {
		const restaurant = buildRestaurant({ hours: [{ day: 5, open: "18:00", close: "02:00" }] });
		const { user } = await renderRestaurantScreen({ restaurant, menuItems });

		await user.press(screen.getByRole("button", { name: /Hours and map/ }));

		expect(await screen.findByText("6 pm – 2 am")).toBeOnTheScreen();
		expect(screen.getAllByText("Closed")).toHaveLength(6);
	});

	test("Hours and map shows the pickup instructions", async () => {
		const restaurant = buildRestaurant({ pickupInstructions: "Use the side door." });
		const { user } = await renderRestaurantScreen({ restaurant, menuItems });

		await user.press(screen.getByRole("button", { name: /Hours and map/ }));

		expect(await screen.findByText("Use the side door.")).toBeOnTheScreen();
	});

	test("Hours and map offers directions", async () => {
		const { user } = await renderRestaurantScreen({ menuItems });

		await user.press(screen.getByRole("button", { name: /Hours and map/ }));

		expect(await screen.findByRole("button", { name: /Directions/ })).toBeOnTheScreen();
	});
});

describe("menu", () => {
	test("an empty menu has an explanation and no tabs", async () => {
		await renderRestaurantScreen({ menuItems: [] });

		expect(screen.getByText("No menu yet")).toBeOnTheScreen();
		expect(screen.queryByRole("tab")).toBeNull();
	});

	test("a row is labeled with its name, price, badges and description", async () => {
		const menuItem = buildMenuItem({
			available: false,
			dietaryTags: ["spicy"],
			description: "Hot",
		});

		await renderRestaurantScreen({ menuItems: [menuItem] });

		expect(screen.getByLabelText("Tonkotsu ramen, $14.50, Sold out, Spicy, Hot")).toBeOnTheScreen();
	});

	test("a row sums the item's quantities across cart lines", async () => {
		const { restaurant } = await renderRestaurantScreen({ menuItems });

		addToCart(restaurant, ramen, { quantity: 2 });
		addToCart(restaurant, ramen, { note: "No onion" });

		expect(screen.getByText("3 in cart")).toBeOnTheScreen();
	});

	test("pressing a row opens its item", async () => {
		const { restaurant, user } = await renderRestaurantScreen({ menuItems });

		await user.press(screen.getByRole("button", { name: /Tonkotsu ramen/ }));

		await expectRoute("Item", { restaurantId: restaurant.id, menuItemId: ramen.id });
	});
});

describe("cart bar", () => {
	test("shows the count and subtotal, and opens Checkout", async () => {
		const { restaurant, user } = await renderRestaurantScreen({ menuItems });
		addToCart(restaurant, ramen, { quantity: 2 });

		await user.press(screen.getByRole("button", { name: "View cart · 2 items, $29.00" }));

		await expectRoute("Checkout");
	});

	test("is hidden while the cart belongs to another restaurant", async () => {
		await renderRestaurantScreen({ menuItems });

		addToCart(buildRestaurant(), buildMenuItem());

		expect(screen.queryByRole("button", { name: /View cart/ })).toBeNull();
	});
});
