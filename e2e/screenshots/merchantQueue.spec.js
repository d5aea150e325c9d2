import { createCustomer } from "../setup/accounts";
import { setClock } from "../setup/clock";
import { acceptOrder, markOrderReady } from "../setup/merchantQueue";
import { buildCartLine, placeOrder } from "../setup/orders";
import { createRestaurant } from "../setup/restaurants";
import { captureScreen } from "../support/captureScreen";
import { expect, test } from "../support/fixtures";
import { disconnectRoute, failRoute, holdRoute, interceptRoute } from "../support/network";

const QUEUE_ROUTE = "GET /merchant/restaurants/{id}/queue";
const MINUTE_MS = 60_000;

/** Creates an order for each timing that the queue can show, and returns the owner. */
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
	return owner;
}

test("merchant queue, with orders", async ({ api, openApp }) => {
	const page = await openApp(await createBusyRestaurant(api));
	await expect(page.getByTestId("queue-entry")).toHaveCount(3);
	await captureScreen(page, "queue-new");

	await page.getByRole("tab", { name: "Preparing" }).click();
	await captureScreen(page, "queue-preparing");

	await page.getByRole("tab", { name: "Ready" }).click();
	await captureScreen(page, "queue-ready");

	await page.getByRole("tab", { name: "New" }).click();
	await failRoute(page, "POST /merchant/orders/{id}/accept", {
		status: 409,
		code: "capture_failed",
	});
	await page.getByRole("button", { name: "Accept" }).first().click();
	await expect(page.getByRole("alert")).toBeVisible();
	await captureScreen(page, "queue-capture-failed");
	await page.getByRole("button", { name: "Got it" }).click();

	await page.getByRole("button", { name: "Reject" }).first().click();
	await page.getByRole("radio", { name: "Another reason" }).click();
	await page.getByRole("button", { name: "Reject order" }).click();
	await captureScreen(page, "queue-reject-invalid");
});

test("merchant queue, without orders", async ({ api, openApp }) => {
	const { owner, restaurant } = await createRestaurant(api);
	const page = await openApp(owner, { path: null });
	// The dev server approves every restaurant at once.
	await interceptRoute(page, "GET /merchant/restaurants", (interception) =>
		interception.fulfill({ json: { items: [{ ...restaurant, status: "pending" }] } }),
	);
	const reconnectRoute = await disconnectRoute(page, QUEUE_ROUTE);
	const releaseRoute = await holdRoute(page, QUEUE_ROUTE);
	await page.goto("/");
	await expect(page.getByText("Being reviewed")).toBeVisible();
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
