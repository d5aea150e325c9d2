import { createCustomer } from "../setup/accounts";
import { earnPoints, givePoints } from "../setup/points";
import { createRestaurant } from "../setup/restaurants";
import { captureScreen } from "../support/captureScreen";
import { expect, test } from "../support/fixtures";
import { failRoute } from "../support/network";

const REMOTE_PLACE = { address: "Fresno, CA", lat: 36.7378, lng: -119.7871 };

test("points, their history and a redemption", async ({ api, openApp }) => {
	const customer = await createCustomer(api);
	const colleague = await createCustomer(api, { displayName: "Priya Nair" });
	const merchant = await createRestaurant(api, {
		name: "Hana Ramen",
		acceptsPoints: true,
		loyaltyEnabled: true,
	});
	await createRestaurant(api, {
		name: "Corner Coffee",
		cuisines: ["coffee"],
		lat: 37.81,
		acceptsPoints: true,
		rewardValueCents: 550,
	});
	const customerRun = await earnPoints(customer, colleague, merchant, 9);
	const colleagueRun = await earnPoints(colleague, customer, merchant, 1);
	await givePoints(colleague, customerRun, 3);
	await givePoints(customer, colleagueRun, 2);
	const page = await openApp(customer, { path: "/rewards", pushPermission: "refused" });
	await expect(page.getByText("Thanks from Priya N.")).toBeVisible();
	await captureScreen(page, "rewards-points");

	await page.getByRole("button", { name: "Redeem 100 points" }).click();
	const rewardButton = page.getByRole("button", { name: /free food Hana Ramen/ });
	await expect(rewardButton).toBeVisible();
	await captureScreen(page, "redeem-points");

	await rewardButton.click();
	await captureScreen(page, "redeem-points-confirm");

	const restoreRoute = await failRoute(page, "POST /rewards/redemptions");
	await page.getByRole("button", { name: "Get this reward" }).click();
	await expect(page.getByRole("alert")).toBeVisible();
	await captureScreen(page, "redeem-points-failed");

	await restoreRoute();
	await page.getByRole("button", { name: "Get this reward" }).click();
	await expect(page.getByText("It's yours!")).toBeVisible();
	await captureScreen(page, "redeem-points-succeeded");

	await page.getByRole("button", { name: "Save it for later" }).click();
	await expect(page.getByText("Reward at Hana Ramen")).toBeVisible();
	await captureScreen(page, "rewards-points-redeemed");
});

test("no nearby restaurant accepts points", async ({ api, openApp }) => {
	const customer = await createCustomer(api, { place: REMOTE_PLACE });
	const page = await openApp(customer, { path: "/rewards/redeem" });
	await expect(page.getByText("No place nearby takes points")).toBeVisible();
	await captureScreen(page, "redeem-points-empty");
});
