import { createCustomer } from "./setup/accounts";
import { acceptOrder, markOrderReady, pauseOrders, refundOrder } from "./setup/merchantQueue";
import { placeOrder } from "./setup/orders";
import { createRestaurant } from "./setup/restaurants";
import { addStaffMember } from "./setup/staff";
import { expect, test } from "./support/fixtures";
import { scanCode } from "./support/scanCode";

test.use({ isSeeded: false });

test("a customer's cancellation replaces the alarm with one alert", async ({ api, openApp }) => {
	const merchant = await createRestaurant(api);
	const customer = await createCustomer(api);
	const order = await placeOrder(customer, merchant);
	const page = await openApp(merchant.owner);
	await page.waitForFunction(() => window.swingbyAlarm?.isActive);

	await customer.api.post(`/orders/${order.id}/cancel`);

	await expect
		.poll(() => page.evaluate(() => window.swingbyAlarm))
		.toEqual({ isActive: false, cancellationAlertCount: 1 });
});

test("an owner's refund of an accepted order alerts the kitchen", async ({ api, openApp }) => {
	const merchant = await createRestaurant(api);
	const order = await placeOrder(await createCustomer(api), merchant);
	await acceptOrder(merchant.owner, order);
	const page = await openApp(await addStaffMember(merchant));
	await page.getByRole("tab", { name: "Preparing 1" }).waitFor();

	await refundOrder(merchant.owner, order);

	await expect(page.getByRole("alert")).toHaveText(
		`Don't make order ${order.pickupCode}Refunded by an owner.`,
	);
});

test("Add time moves the customer's promised time", async ({ api, openApp }) => {
	const merchant = await createRestaurant(api);
	const customer = await createCustomer(api);
	const order = await acceptOrder(merchant.owner, await placeOrder(customer, merchant));
	const page = await openApp(merchant.owner);
	await page.getByRole("tab", { name: "Preparing" }).click();

	await page.getByRole("button", { name: "Add time" }).click();
	await page.getByRole("button", { name: "+10 min" }).click();

	await page.getByText("Added time").waitFor();
	const { promisedAt } = await customer.api.get(`/orders/${order.id}`);
	expect(Date.parse(promisedAt) - Date.parse(order.promisedAt)).toBe(10 * 60_000);
});

test("a scanned pickup code leads to the order's collection", async ({ api, openApp }) => {
	const merchant = await createRestaurant(api);
	const customer = await createCustomer(api);
	const order = await acceptOrder(merchant.owner, await placeOrder(customer, merchant));
	await markOrderReady(merchant.owner, order);
	const page = await openApp(merchant.owner, { path: "/merchant/find-order" });

	await scanCode(page, order.pickupCode);
	await page.getByRole("button", { name: "Mark collected" }).click();

	await page.getByText("handed over").waitFor();
	expect(await customer.api.get(`/orders/${order.id}`)).toMatchObject({ state: "collected" });
});

test("Resume ends a pause", async ({ api, openApp }) => {
	const merchant = await createRestaurant(api);
	await pauseOrders(merchant);
	const page = await openApp(merchant.owner);

	await page.getByRole("button", { name: "Resume" }).click();

	await expect(page.getByText("Taking orders")).toBeVisible();
});
