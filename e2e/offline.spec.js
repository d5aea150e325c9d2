import { createCustomer } from "./setup/accounts";
import { getPayButton, openCheckout } from "./setup/checkout";
import {
	createIsolatedRestaurant,
	getOfflineBanner,
	ISOLATED_PLACE,
	openCheckoutFromMenu,
	openMenuFromHome,
} from "./setup/offline";
import { createRestaurant } from "./setup/restaurants";
import { expect, test } from "./support/fixtures";
import { disconnectServer, enableAirplaneMode, holdRoute } from "./support/network";

test.use({ isSeeded: false });

test("acceptance check 10: in airplane mode, after a cold start, the menu shows and Pay is disabled under the banner", async ({
	api,
	openApp,
}) => {
	await createIsolatedRestaurant(api);
	const page = await openApp(await createCustomer(api, { place: ISOLATED_PLACE }));
	await openMenuFromHome(page);

	await enableAirplaneMode(page);
	await expect(getOfflineBanner(page)).toBeVisible();
	await page.goto("/");
	await openMenuFromHome(page);
	await openCheckoutFromMenu(page);

	await expect(page.getByRole("button", { name: /^Pay( \$|$)/ })).toBeDisabled();
	await expect(getOfflineBanner(page)).toBeVisible();
});

test("Pay places the order once airplane mode has ended", async ({ api, openApp }) => {
	const customer = await createCustomer(api);
	const page = await openApp(customer, { path: null });
	await openCheckout(page, customer, await createRestaurant(api));
	await expect(getPayButton(page)).toBeEnabled();
	const disableAirplaneMode = await enableAirplaneMode(page);
	await expect(getPayButton(page)).toBeDisabled();

	await disableAirplaneMode();
	await getPayButton(page).click();

	await expect(page.getByRole("heading", { name: "Order placed" })).toBeVisible();
});

test("the pickup code opens after a cold start if the server became unreachable right after Pay", async ({
	api,
	openApp,
}) => {
	const customer = await createCustomer(api);
	const page = await openApp(customer, { path: null });
	await openCheckout(page, customer, await createRestaurant(api));
	await expect(getPayButton(page)).toBeEnabled();
	await holdRoute(page, "GET /orders");
	await holdRoute(page, "GET /orders/{id}");
	await getPayButton(page).click();
	const pickupCode = await page.getByTestId("pickup-code").textContent();

	await disconnectServer(page);
	await page.goto("/");
	await page.getByRole("button", { name: /Order placed/ }).click();

	await expect(page.getByTestId("pickup-code")).toHaveText(pickupCode);
	await expect(getOfflineBanner(page)).toBeVisible();
});

test("Try again loads a menu whose request timed out after 15 s", async ({ api, openApp }) => {
	const { restaurant } = await createRestaurant(api);
	const page = await openApp(await createCustomer(api), { path: null });
	await page.clock.install();
	const releaseRequests = await holdRoute(page, "GET /restaurants/{id}/menu");
	await Promise.all([page.waitForRequest(/\/menu$/), page.goto(`/restaurants/${restaurant.id}`)]);
	await page.clock.fastForward(15_000);
	await expect(
		page.getByText(/taking longer than it should/).filter({ visible: true }),
	).toBeVisible();

	releaseRequests();
	await page.getByRole("button", { name: "Try again" }).click();

	await expect(page.getByTestId("menu-list")).toBeVisible();
});
