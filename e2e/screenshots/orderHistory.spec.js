import { rejectOrder } from "../setup/merchantQueue";
import { createSplitPaymentOrder } from "../setup/orderHistory";
import { placeOrder } from "../setup/orders";
import { createRestaurant } from "../setup/restaurants";
import { captureScreen } from "../support/captureScreen";
import { expect, test } from "../support/fixtures";
import { getButton } from "../support/getButton";
import { failRoute, holdRoute } from "../support/network";

const HISTORY_ROUTE = "GET /merchant/restaurants/{id}/orders";

test("a refund", async ({ api, openApp }) => {
	const { merchant, customer } = await createSplitPaymentOrder(api);
	await rejectOrder(merchant.owner, await placeOrder(customer, merchant));
	const page = await openApp(merchant.owner, { path: "/merchant/history" });
	const orderCards = page.getByTestId("history-order");
	await orderCards.filter({ hasText: "Rejected" }).click();
	await captureScreen(page, "order-history-rejected");

	await getButton(page, "Close").click();
	await orderCards.filter({ hasText: "Collected" }).click();
	await captureScreen(page, "order-history-collected");

	await getButton(page, "Close").click();
	await orderCards.filter({ hasText: "Preparing" }).click();
	await captureScreen(page, "order-history-details");

	await page.getByRole("button", { name: "Refund order" }).click();
	await expect(page.getByText("The customer gets back")).toBeVisible();
	await captureScreen(page, "order-history-refund");

	await page.getByRole("button", { name: "Refund $15.95" }).click();
	await expect(page.getByText("was refunded")).toBeVisible();
	await captureScreen(page, "order-history-refunded");
});

test("a history without orders", async ({ api, openApp }) => {
	const page = await openApp((await createRestaurant(api)).owner, { path: "/merchant/history" });
	await expect(page.getByText("No orders yet")).toBeVisible();
	await captureScreen(page, "order-history-empty");

	await page.getByLabel("Search by pickup code").fill("5512");
	await expect(page.getByText("No order with code 5512")).toBeVisible();
	await captureScreen(page, "order-history-no-match");

	await failRoute(page, HISTORY_ROUTE);
	const releaseRoute = await holdRoute(page, HISTORY_ROUTE);
	await page.getByLabel("Search by pickup code").fill("4827");
	await captureScreen(page, "order-history-loading");

	releaseRoute();
	await expect(page.getByRole("button", { name: "Try again" })).toBeVisible();
	await captureScreen(page, "order-history-failed");
});
