import { createCustomer } from "./setup/accounts";
import { acceptOrder, markOrderReady } from "./setup/merchantQueue";
import { placeOrder } from "./setup/orders";
import { createRestaurant } from "./setup/restaurants";
import { expect, test } from "./support/fixtures";
import { blockLiveEvents, waitForRoute } from "./support/network";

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
