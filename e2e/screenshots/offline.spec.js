import { createCustomer } from "../setup/accounts";
import { getPayButton } from "../setup/checkout";
import {
	createIsolatedRestaurant,
	getOfflineBanner,
	ISOLATED_PLACE,
	openCheckoutFromMenu,
	openMenuFromHome,
} from "../setup/offline";
import { placeOrder } from "../setup/orders";
import { captureScreen } from "../support/captureScreen";
import { expect, test } from "../support/fixtures";
import { enableAirplaneMode } from "../support/network";

test.use({ isSeeded: false });

async function captureOfflineScreen(page, name) {
	await expect(getOfflineBanner(page)).toBeVisible();
	await captureScreen(page, name);
}

function pressBack(page) {
	return page.getByRole("button", { name: "Back" }).click();
}

test("offline", async ({ api, openApp }) => {
	const customer = await createCustomer(api, { place: ISOLATED_PLACE });
	await placeOrder(customer, await createIsolatedRestaurant(api));
	await createIsolatedRestaurant(api, { name: "Ninth Pleat", cuisines: ["chinese"], lat: 38.442 });
	const page = await openApp(customer);
	await openMenuFromHome(page);
	await openCheckoutFromMenu(page);
	await expect(getPayButton(page)).toBeEnabled();

	await enableAirplaneMode(page);
	await captureOfflineScreen(page, "offline-checkout");

	await pressBack(page);
	await captureOfflineScreen(page, "offline-restaurant");

	await page.getByRole("button", { name: "Tonkotsu ramen" }).first().click();
	await captureOfflineScreen(page, "offline-item");

	await page.getByRole("button", { name: "Close" }).click();
	await pressBack(page);
	await captureOfflineScreen(page, "offline-home");

	await page.getByRole("button", { name: /Order placed/ }).click();
	await expect(page.getByTestId("pickup-code")).toBeVisible();
	await captureOfflineScreen(page, "offline-order-status");

	await pressBack(page);
	await page.getByTestId("restaurant-card").last().click();
	await expect(page.getByRole("heading", { name: "This needs a connection" })).toBeVisible();
	await captureScreen(page, "offline-nothing-cached");
});

test("offline, signed out", async ({ openApp }) => {
	const page = await openApp();
	await expect(page.getByLabel("Your e-mail")).toBeVisible();

	await enableAirplaneMode(page);

	await captureOfflineScreen(page, "offline-sign-in");
});
