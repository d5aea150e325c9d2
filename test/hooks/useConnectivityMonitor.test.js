import { screen, waitFor } from "@testing-library/react-native";

import { navigationRef } from "../../src/services/navigation/navigationRef";
import { buildAccount } from "../factories/account";
import { buildMenuItem } from "../factories/menus";
import { buildRestaurant } from "../factories/restaurants";
import { findButton } from "../support/findButton";
import { addToCart, createMenuApi, renderRestaurantScreen } from "../support/menuScreens";
import { enableAirplaneMode } from "../support/network";
import { remountApp, renderApp } from "../support/renderApp";

const GYOZA = buildMenuItem({ name: "Gyoza" });
const BANNER_TEXT = /^You're offline/;

async function openUncachedMenuOffline() {
	const restaurant = buildRestaurant();
	const { api } = await renderApp({ api: createMenuApi(restaurant, [GYOZA]) });
	const disableAirplaneMode = enableAirplaneMode(api);
	navigationRef.navigate("Restaurant", { restaurantId: restaurant.id });
	await findButton("Try again");
	return disableAirplaneMode;
}

test("acceptance check 10: in airplane mode the menu stays and Pay is disabled under the banner", async () => {
	const { api, restaurant, user } = await renderRestaurantScreen({ menuItems: [GYOZA] });
	addToCart(restaurant, GYOZA);

	enableAirplaneMode(api);
	expect(screen.getByText("Gyoza")).toBeOnTheScreen();
	await user.press(await findButton(/View cart/));

	expect(await findButton(/^Pay( \$|$)/)).toBeDisabled();
	expect(screen.getByText(BANNER_TEXT)).toBeOnTheScreen();
});

test("an unreachable server shows the banner without a NetInfo event", async () => {
	const { api } = await renderApp();

	api.disconnectServer();

	expect(await screen.findByText(BANNER_TEXT)).toBeOnTheScreen();
});

test("a remount doesn't keep the offline state of the previous mount", async () => {
	const { api } = await renderApp();
	enableAirplaneMode(api);

	await remountApp();

	expect(screen.queryByText(BANNER_TEXT)).toBeNull();
});

test("a screen with nothing cached shows the offline message", async () => {
	await openUncachedMenuOffline();

	expect(screen.getByRole("heading", { name: "This needs a connection" })).toBeOnTheScreen();
});

test("a screen with nothing cached loads when the connection returns", async () => {
	const disableAirplaneMode = await openUncachedMenuOffline();

	disableAirplaneMode();

	expect(await screen.findByText("Gyoza")).toBeOnTheScreen();
	expect(screen.queryByText(BANNER_TEXT)).toBeNull();
});

test("a write that failed offline is not sent when the connection returns", async () => {
	const { api, user } = await renderApp({ state: { account: buildAccount({ displayName: "" }) } });
	await user.paste(screen.getByLabelText("Your name"), "Pat");
	const restoreFunctions = ["PATCH /account", "GET /health"].map(api.disconnectRoute);
	await user.press(await findButton("Continue"));
	await screen.findByText(BANNER_TEXT);

	restoreFunctions.forEach((restoreRoute) => restoreRoute());
	await waitFor(() => expect(api.events.connectionUrls).toHaveLength(2));

	expect(api.getRequests("PATCH /account")).toHaveLength(1);
});
