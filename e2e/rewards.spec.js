import { createCustomer } from "./setup/accounts";
import { markOrderCollected } from "./setup/merchantQueue";
import { createLoyaltyRestaurant, createReadyOrder } from "./setup/stampCards";
import { expect, test } from "./support/fixtures";

test.use({ isSeeded: false });

test("acceptance check 8: collecting an order with 7 of 8 stamps gives 0 stamps and 1 reward", async ({
	api,
	openApp,
}) => {
	const customer = await createCustomer(api);
	const merchant = await createLoyaltyRestaurant(api, customer, {
		stampsForReward: 8,
		orderCount: 7,
	});
	const order = await createReadyOrder(customer, merchant);
	const page = await openApp(customer, { path: "/rewards" });
	await expect(page.getByLabel("7 of 8 stamps")).toBeVisible();

	await markOrderCollected(merchant.owner, order);

	await expect(page.getByLabel("0 of 8 stamps")).toBeVisible();
	await expect(page.getByText("1 reward ready")).toBeVisible();
});
