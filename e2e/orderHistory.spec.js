import { refundOrder } from "./setup/merchantQueue";
import { createSplitPaymentOrder } from "./setup/orderHistory";
import { listPayments } from "./setup/wallet";
import { expect, test } from "./support/fixtures";

test.use({ isSeeded: false });

const CHARGED_BALANCES = {
	payment: { amountCents: 295, state: "captured" },
	creditCents: 0,
	rewardCount: 0,
};
const REFUNDED_BALANCES = {
	payment: { amountCents: 295, state: "refunded" },
	creditCents: 500,
	rewardCount: 1,
};

async function getBalances(customer) {
	const payments = await listPayments(customer.api);
	const { remainingCents } = await customer.api.get("/perks");
	const { stampCards } = await customer.api.get("/rewards");
	return {
		payment: payments.at(-1),
		creditCents: remainingCents,
		rewardCount: stampCards[0]?.rewardsAvailable ?? 0,
	};
}

test("a refund returns the card amount, the credit and the reward", async ({ api, openApp }) => {
	const { merchant, customer, order } = await createSplitPaymentOrder(api);
	expect(await getBalances(customer)).toMatchObject(CHARGED_BALANCES);
	const page = await openApp(merchant.owner, {
		path: `/merchant/history?pickupCode=${order.pickupCode}`,
	});
	const orderCard = page.getByTestId("history-order").first();
	await orderCard.click();
	await page.getByRole("button", { name: "Refund order" }).click();

	await page.getByRole("button", { name: "Refund $15.95" }).click();

	await expect(orderCard).toContainText("Refunded");
	await expect.poll(() => getBalances(customer)).toMatchObject(REFUNDED_BALANCES);
});

test("two simultaneous refunds return each amount once", async ({ api }) => {
	const { merchant, customer, order } = await createSplitPaymentOrder(api);

	const results = await Promise.allSettled([
		refundOrder(merchant.owner, order),
		refundOrder(merchant.owner, order),
	]);

	expect(results.map(({ status }) => status).sort()).toEqual(["fulfilled", "rejected"]);
	await expect.poll(() => getBalances(customer)).toMatchObject(REFUNDED_BALANCES);
});
