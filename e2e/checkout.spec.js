import { createCustomer } from "./setup/accounts";
import {
	getPayButton,
	openCheckout,
	payWithLostResponse,
	stopAcceptingOrders,
	updateMenuItem,
} from "./setup/checkout";
import { createRestaurant } from "./setup/restaurants";
import { addCard, listPayments, typeCard } from "./setup/wallet";
import { test as baseTest, expect } from "./support/fixtures";

const test = baseTest.extend({
	cardLast4: ["4242", { option: true }],

	async checkout({ api, openApp, cardLast4 }, provide) {
		const merchant = await createRestaurant(api);
		const customer = await createCustomer(api, { hasCard: false });
		await addCard(customer, { last4: cardLast4 });
		const page = await openApp(customer, { path: null });
		await openCheckout(page, customer, merchant);
		await provide({ customer, merchant, page });
	},
});

test.use({ isSeeded: false });

async function expectOnePlacedOrder({ customer, page }, expectedFields) {
	await expect(page.getByRole("heading", { name: "Order placed" })).toBeVisible();
	const { items } = await customer.api.get("/orders");
	expect(items).toMatchObject([{ state: "placed", ...expectedFields }]);
}

test("acceptance check 3: paying with the default card shows a placed order and a 4-digit code", async ({
	checkout,
}) => {
	await getPayButton(checkout.page).click();

	await expectOnePlacedOrder(checkout, { totalCents: 2310 });
	await expect(checkout.page.getByTestId("pickup-code")).toHaveText(/^\d{4}$/);
});

test.describe("with a default card that is declined", () => {
	test.use({ cardLast4: "0002" });

	test("a newly added card pays for the order", async ({ checkout }) => {
		const { page } = checkout;
		await getPayButton(page).click();
		await page.getByRole("button", { name: "Choose another card" }).click();
		await page.getByRole("button", { name: "Add a card" }).click();
		await typeCard(page, "5555555555554444");
		await page.getByRole("button", { name: "Save card" }).click();

		await getPayButton(page).click();

		await expectOnePlacedOrder(checkout, { card: { last4: "4444" } });
	});
});

test("Pay repeated after a lost response and a reload authorizes one order once", async ({
	api,
	checkout,
}) => {
	const { page } = checkout;
	const earlierPaymentCount = (await listPayments(api)).length;
	await payWithLostResponse(page);
	await page.reload();

	await getPayButton(page).click();

	await expectOnePlacedOrder(checkout);
	const newPayments = (await listPayments(api)).slice(earlierPaymentCount);
	expect(newPayments).toMatchObject([{ amountCents: 2310, state: "authorized" }]);
});

test("a lost response leads to the order, even if the restaurant has stopped taking orders", async ({
	checkout,
}) => {
	const { merchant, page } = checkout;
	const restoreLookupRoute = await payWithLostResponse(page);
	await stopAcceptingOrders(merchant);
	await page.reload();
	await page.getByText("This place isn't taking orders right now").waitFor();

	await restoreLookupRoute();

	await expectOnePlacedOrder(checkout);
});

test("a changed price is charged only after confirmation", async ({ checkout }) => {
	const { merchant, page } = checkout;
	await getPayButton(page).waitFor();
	await updateMenuItem(merchant, merchant.menuItems[0], { priceCents: 1650 });
	await getPayButton(page).click();

	await page.getByRole("button", { name: "Confirm and pay $25.30" }).click();

	await expectOnePlacedOrder(checkout, { totalCents: 2530 });
});
