import { createCustomer } from "../setup/accounts";
import { setClock } from "../setup/clock";
import { acceptOrder, markOrderReady } from "../setup/merchantQueue";
import { buildCartLine, placeOrder } from "../setup/orders";
import { createOwnedRestaurant, createRestaurant } from "../setup/restaurants";
import { captureScreen } from "../support/captureScreen";
import { expect, test } from "../support/fixtures";
import { disconnectRoute, enableAirplaneMode, holdRoute } from "../support/network";

const QUEUE_ROUTE = "GET /merchant/restaurants/{id}/queue";
const MINUTE_MS = 60_000;
const TABLET_VIEWPORTS = [
	{ width: 1024, height: 768 },
	{ width: 768, height: 1024 },
];

/** Creates an order for each timing that the queue can show. */
async function createBusyRestaurant(api) {
	// 20:00 UTC is lunchtime in the restaurant's time zone.
	const startTimeMs = new Date().setUTCHours(20, 0, 0, 0);
	await setClock(api, startTimeMs);
	const merchant = await createRestaurant(api);
	const { owner } = merchant;
	const [ramen, gyoza] = merchant.menuItems;
	const [sizes, toppings] = ramen.modifierGroups;
	const chosenOptions = [sizes.options[1].id, toppings.options[0].id];
	const pickupAt = new Date(startTimeMs + 45 * MINUTE_MS).toISOString();
	const placeOrderAs = async (displayName, cart) =>
		placeOrder(await createCustomer(api, { displayName }), merchant, cart);

	await acceptOrder(owner, await placeOrderAs("Jon Park"), 4);
	const readyOrder = await placeOrderAs("Priya Nair");
	await acceptOrder(owner, readyOrder);
	await markOrderReady(owner, readyOrder);
	await placeOrderAs("Maya Okafor", {
		lines: [buildCartLine(ramen, { chosenOptions, quantity: 3 })],
	});

	await setClock(api, startTimeMs + 7 * MINUTE_MS);
	await placeOrderAs("Sam Rivera", {
		lines: [
			buildCartLine(ramen, { chosenOptions, note: "No sesame please, allergy" }),
			buildCartLine(gyoza),
		],
	});
	await placeOrderAs("Lena Fischer", { pickupAt });
	await acceptOrder(owner, await placeOrderAs("Theo Brandt"));
	await acceptOrder(owner, await placeOrderAs("Maximiliana-Josephine Vandenberg", { pickupAt }));
	return { owner, readyOrder, startTimeMs };
}

test("merchant queue, with orders", async ({ api, openApp }) => {
	const { owner, startTimeMs } = await createBusyRestaurant(api);
	const page = await openApp(owner);
	await expect(page.getByTestId("queue-entry")).toHaveCount(3);
	await captureScreen(page, "queue-new");

	await page.getByRole("tab", { name: "Preparing" }).click();
	await captureScreen(page, "queue-preparing");

	await page.getByRole("tab", { name: "Ready" }).click();
	await captureScreen(page, "queue-ready");

	await page.getByRole("tab", { name: "New" }).click();
	await setClock(api, startTimeMs + 11 * MINUTE_MS);
	await expect(page.getByRole("alert")).toContainText("Nobody accepted it in time");
	await captureScreen(page, "queue-order-missed");
	await page.getByRole("button", { name: "Got it" }).click();

	await page.getByRole("button", { name: "Reject" }).first().click();
	await page.getByRole("radio", { name: "Another reason" }).click();
	await page.getByRole("button", { name: "Reject order" }).click();
	await captureScreen(page, "queue-reject-invalid");
});

test("merchant queue, without orders", async ({ api, openApp }) => {
	const { owner } = await createRestaurant(api);
	const page = await openApp(owner, { path: null });
	const reconnectRoute = await disconnectRoute(page, QUEUE_ROUTE);
	const releaseRoute = await holdRoute(page, QUEUE_ROUTE);
	await page.goto("/");
	await expect(page.getByText("Taking orders")).toBeVisible();
	await captureScreen(page, "queue-loading");

	releaseRoute();
	const retryButton = page.getByRole("button", { name: "Try again" });
	await expect(retryButton).toBeVisible();
	await captureScreen(page, "queue-failed");

	await reconnectRoute();
	await retryButton.click();
	await expect(page.getByText("No new orders")).toBeVisible();
	await captureScreen(page, "queue-empty");
});

test("merchant queue, with two restaurants and no push permission", async ({ api, openApp }) => {
	const { owner } = await createRestaurant(api, {
		name: "Kumo Noodle Bar and Izakaya at the Ferry Building Marketplace",
	});
	await createOwnedRestaurant(owner, { name: "Kumo Uptown" });
	const page = await openApp(owner, { pushPermission: "refused" });
	await expect(page.getByText("The alarm rings")).toBeVisible();
	await captureScreen(page, "queue-two-restaurants");
});

test("merchant queue, finding an order", async ({ api, openApp }) => {
	const { owner, readyOrder } = await createBusyRestaurant(api);
	const page = await openApp(owner);
	await page.getByRole("button", { name: "Find an order" }).click();
	await captureScreen(page, "find-order");

	await page.getByLabel("Pickup code").fill(readyOrder.pickupCode[0]);
	await captureScreen(page, "find-order-partial-code");

	await page.getByLabel("Pickup code").fill(readyOrder.pickupCode);
	await captureScreen(page, "find-order-found");

	await page.getByRole("button", { name: "Mark collected" }).click();
	await page.getByText("handed over").waitFor();
	await captureScreen(page, "find-order-collected");

	await page.getByRole("button", { name: "Find another order" }).click();
	await page.getByLabel("Pickup code").fill(readyOrder.pickupCode);
	await expect(page.getByText("isn't in the queue")).toBeVisible();
	await captureScreen(page, "find-order-missing");
});

test("merchant queue, delayed, paused and disconnected", async ({ api, openApp }) => {
	const { owner } = await createBusyRestaurant(api);
	const page = await openApp(owner);
	await page.getByRole("tab", { name: "Preparing" }).click();
	await page.getByRole("button", { name: "Add time" }).first().click();
	await captureScreen(page, "queue-add-time");
	await page.getByRole("button", { name: "Close" }).click();

	await page.getByRole("button", { name: "Pause new orders" }).click();
	await captureScreen(page, "queue-pause");

	await page.getByRole("button", { name: "30 minutes" }).click();
	await expect(page.getByText("Rest of the day")).toBeHidden();
	await captureScreen(page, "queue-paused");

	await page.getByRole("button", { name: "Resume" }).click();
	await page.getByText("Taking orders").waitFor();
	await enableAirplaneMode(page);
	await page.getByText("Connection lost").waitFor();
	await captureScreen(page, "queue-connection-lost");
});

test("merchant queue, on a tablet", async ({ api, openApp }) => {
	const { owner } = await createBusyRestaurant(api);
	const page = await openApp(owner, { pushPermission: "undetermined" });
	await page.getByRole("button", { name: "Turn on" }).waitFor();
	await captureScreen(page, "queue-push-prompt");
	await page.getByRole("button", { name: "Turn on" }).click();

	await page.setViewportSize(TABLET_VIEWPORTS[0]);
	await expect(page.getByTestId("queue-entry")).toHaveCount(7);
	await captureScreen(page, "queue-tablet", { viewports: TABLET_VIEWPORTS });
});
