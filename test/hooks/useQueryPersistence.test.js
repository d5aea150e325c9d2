import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen, waitFor } from "@testing-library/react-native";

import { useSessionStore } from "../../src/stores/useSessionStore";
import { buildMenuItem } from "../factories/menus";
import { buildOrder } from "../factories/orders";
import { createInMemoryApi } from "../support/api/createInMemoryApi";
import { findButton } from "../support/findButton";
import { addToCart, MENU_ROUTE, renderRestaurantScreen } from "../support/menuScreens";
import { enableAirplaneMode } from "../support/network";
import { expectRoute, remountApp, renderApp, restartApp } from "../support/renderApp";
import { renderCheckout } from "../support/renderCheckout";

const GYOZA = buildMenuItem({ name: "Gyoza" });

async function readStoredQueries() {
	const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith("swingby.query"));
	return (await AsyncStorage.multiGet(keys)).map(([, value]) => value).join("");
}

function waitUntilStored(text) {
	return waitFor(async () => expect(await readStoredQueries()).toContain(text));
}

async function storeAccount() {
	const { api } = await renderApp();
	await waitUntilStored(api.state.account.id);
	await waitUntilStored(api.state.savedPlaces[0].address);
	return { api };
}

async function storeMenu() {
	const { api, restaurant } = await renderRestaurantScreen({ menuItems: [GYOZA] });
	await waitUntilStored(GYOZA.id);
	return {
		api,
		restaurant,
		route: { name: "Restaurant", params: { restaurantId: restaurant.id } },
	};
}

async function storeActiveOrder() {
	const order = buildOrder();
	const { api } = await renderApp({ state: { orders: [order] } });
	await waitUntilStored(order.id);
	return { api, order };
}

function restartOfflineAtOrder(api, order) {
	enableAirplaneMode(api);
	return restartApp({ api, route: { name: "OrderStatus", params: { orderId: order.id } } });
}

test("acceptance check 10: after an offline cold start the menu shows and Pay is disabled under the banner", async () => {
	const { api, restaurant, route } = await storeMenu();
	addToCart(restaurant, GYOZA);
	enableAirplaneMode(api);

	const { user } = await restartApp({ api, route });
	expect(await screen.findByText("Gyoza")).toBeOnTheScreen();
	await user.press(await findButton(/View cart/));

	expect(await findButton(/^Pay( \$|$)/)).toBeDisabled();
	expect(await screen.findByText(/^You're offline/)).toBeOnTheScreen();
});

test("a stored menu shows while every request is pending", async () => {
	const { api, route } = await storeMenu();
	api.fetch = () => new Promise(() => {});

	await restartApp({ api, route });

	expect(await screen.findByText("Gyoza")).toBeOnTheScreen();
});

test("after a cold start, Home's search doesn't wait for the account or the saved places", async () => {
	const { api } = await storeAccount();
	const restartedApi = createInMemoryApi(api.state);
	restartedApi.holdRoute("GET /account");
	restartedApi.holdRoute("GET /account/places");

	await restartApp({ api: restartedApi });

	await waitFor(() => expect(restartedApi.getRequests("GET /restaurants")).toHaveLength(1));
});

test("an offline remount opens Home from the stored account and places", async () => {
	const { api } = await storeAccount();
	enableAirplaneMode(api);

	await remountApp({ api, shouldWaitForAccount: false });

	await expectRoute("Home");
});

test("the server's menu replaces the stored one", async () => {
	const { api, route } = await storeMenu();
	api.state.menuItems[0].name = "Pork gyoza";
	const releaseRequest = api.holdRoute(MENU_ROUTE);
	await restartApp({ api, route });
	await screen.findByText("Gyoza");

	releaseRequest();

	expect(await screen.findByText("Pork gyoza")).toBeOnTheScreen();
});

test("an active order that was never opened shows its pickup code after an offline cold start", async () => {
	const { api, order } = await storeActiveOrder();

	await restartOfflineAtOrder(api, order);

	expect(await screen.findByTestId("pickup-code")).toHaveTextContent(order.pickupCode);
});

test("an order known only from Pay's response shows its pickup code after an offline cold start", async () => {
	const { api, user } = await renderCheckout();
	await waitFor(() => expect(screen.getByRole("button", { name: /^Pay \$/ })).toBeEnabled());
	api.disconnectRoute("GET /orders");
	api.disconnectRoute("GET /orders/{order_id}");
	await user.press(await findButton(/^Pay \$/));
	await screen.findByTestId("pickup-code");
	const [order] = api.state.orders;
	await waitUntilStored(order.id);

	await restartOfflineAtOrder(api, order);

	expect(await screen.findByTestId("pickup-code")).toHaveTextContent(order.pickupCode);
});

test("a collected order is removed from storage", async () => {
	const { api, order } = await storeActiveOrder();

	api.state.orders = [buildOrder({ id: order.id, state: "collected" })];
	api.events.publish({ type: "order", id: order.id });

	await waitFor(async () => expect(await readStoredQueries()).not.toContain(order.id));
});

test("the end of a session removes every stored query", async () => {
	await storeActiveOrder();

	useSessionStore.getState().endSession();

	await waitFor(async () => expect(await readStoredQueries()).toBe(""));
});

test("a start without a token removes the queries of an earlier session", async () => {
	await storeActiveOrder();

	await restartApp({ isSignedIn: false });

	await waitFor(async () => expect(await readStoredQueries()).toBe(""));
});
