import { createCustomer } from "./setup/accounts";
import { getPayButton, openCheckout } from "./setup/checkout";
import { pauseOrders } from "./setup/merchantQueue";
import { placeOrder } from "./setup/orders";
import { createRestaurant } from "./setup/restaurants";
import { listPayments } from "./setup/wallet";
import { expect, test } from "./support/fixtures";
import { interceptRoute } from "./support/network";

test.use({ isSeeded: false });

async function openPayableCheckout(api, openApp, restaurantOverrides) {
	const merchant = await createRestaurant(api, restaurantOverrides);
	const customer = await createCustomer(api);
	const page = await openApp(customer, { path: null });
	await openCheckout(page, customer, merchant);
	const earlierPaymentCount = (await listPayments(api)).length;
	const listNewPayments = async () => (await listPayments(api)).slice(earlierPaymentCount);
	return { merchant, page, listNewPayments };
}

/** Presses Pay, and calls `applyChange` with the order before the request reaches the server. */
async function payAfterChange(page, applyChange) {
	await interceptRoute(page, "POST /orders", async (interception) => {
		await applyChange(interception.request().postDataJSON());
		await interception.fallback();
	});
	await getPayButton(page).click();
}

test("a pause refuses checkout with its own message and no authorization", async ({
	api,
	openApp,
}) => {
	const { merchant, page, listNewPayments } = await openPayableCheckout(api, openApp);

	await payAfterChange(page, () => pauseOrders(merchant));

	await expect(
		page.getByText("This place isn't taking orders right now. The kitchen has paused"),
	).toBeVisible();
	expect(await listNewPayments()).toEqual([]);
});

test("a closure refuses checkout with its own message and no authorization", async ({
	api,
	openApp,
}) => {
	const { merchant, page, listNewPayments } = await openPayableCheckout(api, openApp);
	const { id, timeZone } = merchant.restaurant;
	const closedDates = [new Date().toLocaleDateString("en-CA", { timeZone })];

	await payAfterChange(page, () =>
		merchant.owner.api.patch(`/merchant/restaurants/${id}`, { closedDates }),
	);

	await expect(
		page.getByText("This place isn't taking orders right now. It's closed for the day."),
	).toBeVisible();
	expect(await listNewPayments()).toEqual([]);
});

test("a full slot refuses checkout with its own message and no authorization", async ({
	api,
	openApp,
}) => {
	const { merchant, page, listNewPayments } = await openPayableCheckout(api, openApp, {
		slotCapacity: 1,
	});
	const otherCustomer = await createCustomer(api);
	await page.getByText("Choose a time").click();
	await page
		.getByRole("radio", { name: /^\d+:\d+/ })
		.nth(2)
		.click();
	let otherOrder;

	await payAfterChange(page, async ({ pickupAt }) => {
		otherOrder = await placeOrder(otherCustomer, merchant, { pickupAt });
	});

	await expect(page.getByText("That pickup time is fully booked. Choose another.")).toBeVisible();
	expect(await listNewPayments()).toMatchObject([{ amountCents: otherOrder.totalCents }]);
});
