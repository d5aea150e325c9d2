import { createCustomer } from "./setup/accounts";
import { setClock } from "./setup/clock";
import { placeOrder } from "./setup/orders";
import { createSentRun } from "./setup/queuedRuns";
import { createRestaurant } from "./setup/restaurants";
import { listPayments } from "./setup/wallet";
import { expect, test } from "./support/fixtures";

const PAST_ACCEPTANCE_TIMEOUT_MS = 11 * 60_000;

async function openQueueWithOrder(api, openApp) {
	const merchant = await createRestaurant(api);
	const customer = await createCustomer(api);
	const order = await placeOrder(customer, merchant);
	const page = await openApp(merchant.owner);
	await expect(page.getByTestId("queue-entry")).toContainText(order.pickupCode);
	return { page, order, getOrder: () => customer.api.get(`/orders/${order.id}`) };
}

async function getLatestPayment(api) {
	return (await listPayments(api)).at(-1);
}

test("a new order appears in the open queue", async ({ api, openApp }) => {
	const merchant = await createRestaurant(api);
	const customer = await createCustomer(api);
	const page = await openApp(merchant.owner);
	await expect(page.getByText("No new orders")).toBeVisible();

	const order = await placeOrder(customer, merchant);

	await expect(page.getByTestId("queue-entry")).toContainText(order.pickupCode);
});

test("Accept captures the order's total", async ({ api, openApp }) => {
	const { page, order } = await openQueueWithOrder(api, openApp);

	await page.getByRole("button", { name: "Accept" }).click();

	await expect(page.getByRole("tab", { name: "Preparing 1" })).toBeVisible();
	expect(await getLatestPayment(api)).toMatchObject({
		amountCents: order.totalCents,
		state: "captured",
	});
});

test("Reject voids the authorization and gives the customer the reason", async ({
	api,
	openApp,
}) => {
	const { page, getOrder } = await openQueueWithOrder(api, openApp);

	await page.getByRole("button", { name: "Reject" }).click();
	await page.getByRole("radio", { name: "An item is sold out" }).click();
	await page.getByRole("button", { name: "Reject order" }).click();

	await expect.poll(() => getLatestPayment(api)).toMatchObject({ state: "voided" });
	expect(await getOrder()).toMatchObject({
		state: "rejected",
		rejectionReason: "An item is sold out",
	});
});

test("staff move an order from new to collected", async ({ api, openApp }) => {
	const { page, getOrder } = await openQueueWithOrder(api, openApp);

	await page.getByRole("button", { name: "Accept" }).click();
	await page.getByRole("tab", { name: "Preparing 1" }).click();
	await page.getByRole("button", { name: "Mark ready" }).click();
	await page.getByRole("tab", { name: "Ready 1" }).click();
	await page.getByRole("button", { name: "Mark collected" }).click();

	await expect(page.getByText("Nothing to hand over")).toBeVisible();
	expect(await getOrder()).toMatchObject({ state: "collected" });
});

test("an unanswered order is rejected and staff are told", async ({ api, openApp }) => {
	const { page, order, getOrder } = await openQueueWithOrder(api, openApp);

	await setClock(api, Date.parse(order.placedAt) + PAST_ACCEPTANCE_TIMEOUT_MS);

	await expect(page.getByRole("alert")).toContainText("Nobody accepted it in time");
	expect(await getOrder()).toMatchObject({ state: "rejected", rejectionCause: "timeout" });
});

test("a run of three orders can be accepted without scrolling at 360x640", async ({
	api,
	openApp,
}) => {
	const merchant = await createRestaurant(api);
	const members = await Promise.all(Array.from({ length: 3 }, () => createCustomer(api)));
	await createSentRun(await createCustomer(api), members, merchant);
	const page = await openApp(merchant.owner);
	const acceptButton = page.getByRole("button", { name: "Accept all" });

	await page.setViewportSize({ width: 360, height: 640 });

	await expect(acceptButton).toBeInViewport({ ratio: 1 });
});

test("staff reject one order of a run and accept the other", async ({ api, openApp }) => {
	const merchant = await createRestaurant(api);
	const members = [
		await createCustomer(api, { displayName: "Jon Park" }),
		await createCustomer(api, { displayName: "Priya Nair" }),
	];
	await createSentRun(await createCustomer(api), members, merchant);
	const page = await openApp(merchant.owner);

	await page.getByRole("button", { name: "Reject the bag for Jon P." }).click();
	await page.getByRole("radio", { name: "An item is sold out" }).click();
	await page.getByRole("button", { name: "Reject bag" }).click();
	await page.getByRole("button", { name: "Accept all" }).click();

	await expect(page.getByRole("tab", { name: "Preparing 1" })).toBeVisible();
	await expect
		.poll(async () => (await listPayments(api)).slice(-2))
		.toMatchObject([{ state: "voided" }, { state: "captured" }]);
});
