import { createCustomer } from "../setup/accounts";
import { getPayButton, updateMenuItem } from "../setup/checkout";
import { setClock } from "../setup/clock";
import {
	acceptOrder,
	markOrderCollected,
	markOrderReady,
	refundOrder,
	rejectOrder,
} from "../setup/merchantQueue";
import { buildCartLine, placeCollectedOrder, placeOrder } from "../setup/orders";
import { createRestaurant } from "../setup/restaurants";
import { captureScreen } from "../support/captureScreen";
import { expect, test } from "../support/fixtures";
import { disconnectRoute, failRoute, holdRoute } from "../support/network";

const MINUTE_MS = 60_000;
const TAQUERIA = {
	name: "La Esquina Taqueria y Cocina de la Abuela",
	cuisines: ["mexican"],
	menu: [{ category: "Tacos", name: "Al pastor taco", priceCents: 525, illustration: "taco" }],
};

test.use({ isSeeded: false });

function placeRamenOrder(customer, merchant) {
	const [ramen, gyoza] = merchant.menuItems;
	const lines = [
		buildCartLine(ramen, { note: "No spring onion, please" }),
		buildCartLine(gyoza, { quantity: 2 }),
	];
	return placeOrder(customer, merchant, { lines });
}

async function captureWithHeading(page, heading, name) {
	await expect(page.getByRole("heading", { name: heading })).toBeVisible();
	await captureScreen(page, name);
}

async function captureListedOrder(page, { cardText, heading, name }) {
	await page.getByRole("button", { name: cardText }).first().click();
	await captureWithHeading(page, heading, name);
	await page.getByRole("button", { name: "Back" }).click();
}

test("order status, from placed to collected", async ({ api, openApp }) => {
	const merchant = await createRestaurant(api);
	const customer = await createCustomer(api);
	const order = await placeRamenOrder(customer, merchant);
	const page = await openApp(customer, {
		path: `/orders/${order.id}`,
		pushPermission: "undetermined",
	});
	await captureWithHeading(page, "Order placed", "order-status-placed");

	await page.getByRole("button", { name: "Turn on notifications" }).click();
	await acceptOrder(merchant.owner, order);
	await captureWithHeading(page, /^Ready at/, "order-status-accepted");

	await markOrderReady(merchant.owner, order);
	await captureWithHeading(page, "Ready to collect", "order-status-ready");

	await markOrderCollected(merchant.owner, order);
	await captureWithHeading(page, "Order collected", "order-status-collected");

	await page.getByRole("button", { name: "Receipt" }).click();
	await captureWithHeading(page, "Receipt", "receipt");
});

test("order status, from loading to cancelled", async ({ api, openApp }) => {
	const customer = await createCustomer(api);
	const order = await placeRamenOrder(customer, await createRestaurant(api));
	const page = await openApp(customer, { path: null, pushPermission: "refused" });
	const restoreRoute = await disconnectRoute(page, "GET /orders/{id}");
	await page.goto(`/orders/${order.id}`);
	await captureWithHeading(page, "That didn't load", "order-status-failed");

	await restoreRoute();
	const releaseRequest = await holdRoute(page, "GET /orders/{id}");
	await page.getByRole("button", { name: "Try again" }).click();
	await captureScreen(page, "order-status-loading");

	releaseRequest();
	await page.reload();
	await captureWithHeading(page, "Order placed", "order-status-push-refused");

	await page.getByRole("button", { name: "Cancel order" }).click();
	await captureWithHeading(page, "Cancel this order?", "order-status-cancel-dialog");

	await page.getByRole("button", { name: "Yes, cancel it" }).click();
	await captureWithHeading(page, "Order cancelled", "order-status-cancelled");
});

test("order status, overdue", async ({ api, openApp }) => {
	const merchant = await createRestaurant(api);
	const customer = await createCustomer(api);
	const uncollectedOrder = await placeRamenOrder(customer, merchant);
	await acceptOrder(merchant.owner, uncollectedOrder);
	await markOrderReady(merchant.owner, uncollectedOrder);
	await placeRamenOrder(customer, merchant);
	const nextDayMs = Date.now() + 24 * 60 * MINUTE_MS;
	await setClock(api, nextDayMs);
	await acceptOrder(merchant.owner, await placeRamenOrder(customer, merchant));
	await setClock(api, nextDayMs + 20 * MINUTE_MS);
	const page = await openApp(customer, { path: "/orders" });

	await captureListedOrder(page, {
		cardText: "Running late",
		heading: "Running late",
		name: "order-status-late",
	});
	await captureListedOrder(page, {
		cardText: "Not accepted",
		heading: "No answer in time",
		name: "order-status-timeout",
	});
	await captureListedOrder(page, {
		cardText: "Not collected",
		heading: "Not collected",
		name: "order-status-uncollected",
	});
});

test("order status and receipt, refunded", async ({ api, openApp }) => {
	const merchant = await createRestaurant(api, TAQUERIA);
	const customer = await createCustomer(api);
	const order = await placeCollectedOrder(customer, merchant);
	await refundOrder(merchant.owner, order);
	const page = await openApp(customer, { path: `/orders/${order.id}`, pushPermission: "refused" });
	await captureWithHeading(page, "Order refunded", "order-status-refunded");

	await page.getByRole("button", { name: "Receipt" }).click();
	await captureWithHeading(page, "Receipt", "receipt-refunded");
});

test("orders, failed", async ({ api, openApp }) => {
	const page = await openApp(await createCustomer(api), { path: null });
	await failRoute(page, "GET /orders");
	await page.goto("/orders");
	await captureWithHeading(page, "That didn't load", "orders-failed");
});

test("receipt, before the order is accepted", async ({ api, openApp }) => {
	const customer = await createCustomer(api);
	const order = await placeOrder(customer, await createRestaurant(api));
	const page = await openApp(customer, { path: null });
	const releaseRequest = await holdRoute(page, "GET /orders/{id}");
	await page.goto(`/orders/${order.id}/receipt`);
	await captureWithHeading(page, "Receipt", "receipt-loading");

	releaseRequest();
	await page.reload();
	await captureWithHeading(page, "No receipt for this order", "receipt-empty");
});

test("orders", async ({ api, openApp }) => {
	const noodleBar = await createRestaurant(api);
	const taqueria = await createRestaurant(api, TAQUERIA);
	const customer = await createCustomer(api);
	const page = await openApp(customer, { path: null });
	const releaseRequests = await holdRoute(page, "GET /orders");
	await page.goto("/orders");
	await captureWithHeading(page, "Orders", "orders-loading");

	releaseRequests();
	await page.reload();
	await captureWithHeading(page, "No orders yet", "orders-empty");

	const collectedOrder = await placeRamenOrder(customer, noodleBar);
	await acceptOrder(noodleBar.owner, collectedOrder);
	await markOrderReady(noodleBar.owner, collectedOrder);
	await markOrderCollected(noodleBar.owner, collectedOrder);
	await rejectOrder(taqueria.owner, await placeOrder(customer, taqueria));
	await placeOrder(customer, taqueria);
	await acceptOrder(noodleBar.owner, await placeRamenOrder(customer, noodleBar));
	await page.getByText("Your order is ready").waitFor();
	await page.getByText("Your order is ready").waitFor({ state: "hidden" });
	await captureWithHeading(page, "Past orders", "orders-list");

	await captureListedOrder(page, {
		cardText: "Not accepted",
		heading: "Order not accepted",
		name: "order-status-rejected",
	});
});

test("reorder", async ({ api, openApp }) => {
	const noodleBar = await createRestaurant(api);
	const [ramen, gyoza] = noodleBar.menuItems;
	const customer = await createCustomer(api);
	await placeCollectedOrder(customer, noodleBar, { lines: [buildCartLine(gyoza)] });
	await placeCollectedOrder(customer, await createRestaurant(api, TAQUERIA));
	await placeCollectedOrder(customer, noodleBar, {
		lines: [buildCartLine(ramen), buildCartLine(gyoza)],
	});
	await updateMenuItem(noodleBar, gyoza, { available: false });
	const page = await openApp(customer);
	await captureWithHeading(page, "Reorder", "reorder-strip");

	await page.getByRole("button", { name: "Reorder Tonkotsu ramen" }).click();
	await getPayButton(page).waitFor();
	await captureScreen(page, "checkout-reorder-flagged");

	await page.getByRole("button", { name: "Back" }).click();
	await page.getByRole("button", { name: "Reorder Al pastor taco" }).click();
	await captureWithHeading(page, "Replace your cart?", "reorder-replace-cart");

	await page.getByRole("button", { name: "Keep my cart" }).click();
	await page.getByRole("button", { name: "Reorder Gyoza" }).click();
	await captureWithHeading(page, "That order isn't available", "reorder-unavailable");
});
