import { createCustomer } from "../setup/accounts";
import { markOrderCollected } from "../setup/merchantQueue";
import { createLoyaltyRestaurant, createReadyOrder } from "../setup/stampCards";
import { captureScreen } from "../support/captureScreen";
import { expect, test } from "../support/fixtures";
import { failRoute, holdRoute } from "../support/network";

const RESTAURANTS = [
	{
		name: "The Old Ferry Building Pizza and Supper Club",
		cuisines: ["pizza"],
		stampsForReward: 19,
		rewardValueCents: 1850,
		orderCount: 2,
	},
	{
		name: "Corner Coffee",
		cuisines: ["coffee"],
		stampsForReward: 3,
		rewardValueCents: 500,
		orderCount: 4,
	},
	{ name: "Hana Ramen", stampsForReward: 8, orderCount: 5 },
];

test("rewards, and a restaurant with stamps", async ({ api, openApp }) => {
	const customer = await createCustomer(api);
	for (const restaurant of RESTAURANTS) {
		await createLoyaltyRestaurant(api, customer, restaurant);
	}
	const page = await openApp(customer, { path: "/rewards" });
	await expect(page.getByText("Stamp cards")).toBeVisible();
	await captureScreen(page, "rewards");

	await page.getByRole("button", { name: "Corner Coffee" }).click();
	await expect(page.getByRole("tab", { name: "Popular" })).toBeVisible();
	await captureScreen(page, "restaurant-reward");

	await page.getByRole("button", { name: "Back" }).click();
	await page.getByRole("button", { name: "Hana Ramen" }).click();
	await page.getByRole("checkbox", { name: "Favourite Hana Ramen" }).click();
	await captureScreen(page, "restaurant-stamps");
});

test("rewards, loading, failed and empty", async ({ api, openApp }) => {
	const page = await openApp(await createCustomer(api), { path: null });
	const restoreRoute = await failRoute(page, "GET /rewards");
	const releaseRoute = await holdRoute(page, "GET /rewards");
	await page.goto("/rewards");
	await expect(page.getByRole("heading", { name: "Rewards" })).toBeVisible();
	await captureScreen(page, "rewards-loading");

	releaseRoute();
	await expect(page.getByRole("button", { name: "Try again" })).toBeVisible();
	await captureScreen(page, "rewards-failed");

	await restoreRoute();
	await page.getByRole("button", { name: "Try again" }).click();
	await expect(page.getByText("No stamps yet")).toBeVisible();
	await captureScreen(page, "rewards-empty");
});

test("an order that fills a stamp card", async ({ api, openApp }) => {
	const customer = await createCustomer(api);
	const merchant = await createLoyaltyRestaurant(api, customer, {
		stampsForReward: 6,
		orderCount: 5,
	});
	const order = await createReadyOrder(customer, merchant);
	// The pushes of the set-up orders would appear as toasts.
	const page = await openApp(customer, { path: `/orders/${order.id}`, pushPermission: "refused" });
	await page.getByText("Collect it to unlock").scrollIntoViewIfNeeded();
	await captureScreen(page, "order-stamp-pending");

	await markOrderCollected(merchant.owner, order);
	await page.getByText("You filled your stamp card!").scrollIntoViewIfNeeded();
	await captureScreen(page, "order-stamp-card-filled");
});
