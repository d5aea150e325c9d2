import { createCustomer } from "./setup/accounts";
import { setClock } from "./setup/clock";
import { acceptOrder } from "./setup/merchantQueue";
import { placeOrder } from "./setup/orders";
import { createRestaurant } from "./setup/restaurants";
import { listPayments } from "./setup/wallet";
import { expect, test } from "./support/fixtures";
import { holdRoute } from "./support/network";

test.use({ isSeeded: false });

async function createPlacedOrder(api, restaurantOverrides) {
	const merchant = await createRestaurant(api, restaurantOverrides);
	const customer = await createCustomer(api);
	return { customer, order: await placeOrder(customer, merchant), owner: merchant.owner };
}

async function confirmCancellation(page) {
	await page.getByRole("button", { name: "Cancel order" }).click();
	await page.getByRole("button", { name: "Yes, cancel it" }).click();
}

test("cancelling a placed order voids its authorization", async ({ api, openApp }) => {
	const { customer, order } = await createPlacedOrder(api);
	const page = await openApp(customer, { path: `/orders/${order.id}` });

	await confirmCancellation(page);

	await expect(page.getByRole("heading", { name: "Order cancelled" })).toBeVisible();
	await expect.poll(async () => (await listPayments(api)).at(-1).state).toBe("voided");
});

test("a cancellation that loses the race with acceptance gives the reason", async ({
	api,
	openApp,
}) => {
	const { customer, order, owner } = await createPlacedOrder(api);
	const page = await openApp(customer, { path: `/orders/${order.id}` });
	const releaseRequest = await holdRoute(page, "POST /orders/{id}/cancel");
	await confirmCancellation(page);

	await acceptOrder(owner, order);
	releaseRequest();

	await expect(page.getByText("Cancel this order?")).toBeHidden();
	await expect(page.getByText("has already accepted your order")).toBeInViewport();
});

test("a phone in Los Angeles shows a New York order in New York time", async ({ api, openApp }) => {
	await setClock(api, "2027-01-08T17:12:00Z");
	const { customer, order, owner } = await createPlacedOrder(api, { timeZone: "America/New_York" });
	await acceptOrder(owner, order, 12);

	const page = await openApp(customer, { path: `/orders/${order.id}` });

	await expect(page.getByRole("heading", { name: "Ready at 12:24 pm" })).toBeVisible();
	await expect(page.getByLabel("Placed, 12:12 pm")).toBeVisible();
});
