import { screen } from "@testing-library/react-native";
import { Linking } from "react-native";

import { buildAccount } from "../factories/account";
import { buildOrder } from "../factories/orders";
import { createInMemoryApi } from "../support/api/createInMemoryApi";
import { expectRoute, renderApp } from "../support/renderApp";

test.each([
	["SignIn", "without a stored token", { isSignedIn: false }],
	[
		"DisplayName",
		"without a display name",
		{ state: { account: buildAccount({ displayName: "" }) } },
	],
	["PlacesSetup", "without a saved place", { state: { savedPlaces: [] } }],
	["Home", "for a returning customer", {}],
	[
		"MerchantQueue",
		"for staff without a saved place",
		{ state: { account: buildAccount({ role: "staff" }), savedPlaces: [] } },
	],
])("starts at %s %s", async (routeName, _, options) => {
	await renderApp(options);

	await expectRoute(routeName);
});

test("staff can open the customer tabs", async () => {
	await renderApp({
		state: { account: buildAccount({ role: "staff" }) },
		route: { name: "CustomerTabs" },
	});

	await expectRoute("Home");
});

test("pressing a tab opens its screen", async () => {
	const { user } = await renderApp();

	await user.press(screen.getByLabelText("Account"));

	await expectRoute("Account");
});

test("the link that started the app opens once the account has loaded", async () => {
	const order = buildOrder();
	Linking.getInitialURL.mockResolvedValueOnce(`swingby://orders/${order.id}`);

	await renderApp({ state: { orders: [order] } });

	await expectRoute("OrderStatus", { orderId: order.id });
});

test("Try again continues to Home after the account failed to load", async () => {
	const api = createInMemoryApi();
	const restoreRoute = api.disconnectRoute("GET /account");
	const { user } = await renderApp({ api, shouldWaitForAccount: false });
	const retryButton = await screen.findByRole("button", { name: "Try again" });
	restoreRoute();

	await user.press(retryButton);

	await expectRoute("Home");
});
