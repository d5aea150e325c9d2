import { createCustomer } from "./setup/accounts";
import { acceptOrder, markOrderReady } from "./setup/merchantQueue";
import { placeOrder } from "./setup/orders";
import { createRestaurant } from "./setup/restaurants";
import { expect, test } from "./support/fixtures";
import { blockLiveEvents, disconnectRoute, waitForRoute } from "./support/network";

test.use({ isSeeded: false });

async function createAcceptedOrder(api) {
	const merchant = await createRestaurant(api);
	const customer = await createCustomer(api);
	const order = await placeOrder(customer, merchant);
	await acceptOrder(merchant.owner, order);
	return { customer, order, owner: merchant.owner };
}

function getReadyToast(page) {
	return page.getByRole("alert").filter({ hasText: "Your order is ready" });
}

test("with push refused, the WebSocket delivers the ready toast", async ({ api, openApp }) => {
	const { customer, order, owner } = await createAcceptedOrder(api);
	const page = await openApp(customer, { path: null, pushPermission: "refused" });
	await Promise.all([waitForRoute(page, "GET /orders"), page.goto("/")]);

	await markOrderReady(owner, order);

	await expect(getReadyToast(page)).toBeVisible();
});

test("without the WebSocket, the push's toast opens the order", async ({ api, openApp }) => {
	const { customer, order, owner } = await createAcceptedOrder(api);
	const page = await openApp(customer, { path: null });
	await blockLiveEvents(page);
	await Promise.all([waitForRoute(page, "POST /devices"), page.goto("/")]);
	await markOrderReady(owner, order);

	await getReadyToast(page).click();

	await expect(page).toHaveURL(`/orders/${order.id}`);
});

test("acceptance check 4: the customer gets a push within 10 s of Mark ready", async ({
	api,
	openApp,
}) => {
	const { customer, order, owner } = await createAcceptedOrder(api);
	const page = await openApp(customer, { path: null });
	// Without the WebSocket and the polled list, only a push can update the screen within 10 s.
	await blockLiveEvents(page);
	await disconnectRoute(page, "GET /orders");
	await Promise.all([waitForRoute(page, "POST /devices"), page.goto(`/orders/${order.id}`)]);
	await expect(page.getByText("has accepted your order")).toBeVisible();

	await markOrderReady(owner, order);

	const readyHeading = page.getByRole("heading", { name: "Ready to collect" });
	await expect(readyHeading).toBeVisible({ timeout: 10_000 });
});
