import { createCustomer } from "./setup/accounts";
import { markOrderCollected } from "./setup/merchantQueue";
import { earnPoints } from "./setup/points";
import { createRestaurant } from "./setup/restaurants";
import { createLoyaltyRestaurant, createReadyOrder } from "./setup/stampCards";
import { expect, test } from "./support/fixtures";
import { interceptRoute } from "./support/network";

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

test("repeating a redemption whose response was lost spends the points once", async ({
	api,
	openApp,
}) => {
	const customer = await createCustomer(api);
	const merchant = await createRestaurant(api, { name: "Hana Ramen", acceptsPoints: true });
	await earnPoints(customer, await createCustomer(api), merchant, 9);
	const page = await openApp(customer, { path: "/rewards/redeem", pushPermission: "refused" });
	const restoreRoute = await interceptRoute(
		page,
		"POST /rewards/redemptions",
		async (interception) => {
			await interception.fetch();
			await interception.abort();
		},
	);
	await page.getByRole("button", { name: /free food Hana Ramen/ }).click();
	const confirmButton = page.getByRole("button", { name: "Get this reward" });
	await confirmButton.click();
	await expect(page.getByText("won't be spent twice")).toBeVisible();
	await restoreRoute();

	await confirmButton.click();

	await expect(page.getByText("It's yours!")).toBeVisible();
	expect(await customer.api.get("/rewards")).toMatchObject({
		pointsBalance: 8,
		stampCards: [{ rewardsAvailable: 1 }],
	});
});
