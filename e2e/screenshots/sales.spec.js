import { createCustomer } from "../setup/accounts";
import { setClock } from "../setup/clock";
import { refundOrder } from "../setup/merchantQueue";
import { createSplitPaymentOrder } from "../setup/orderHistory";
import { buildCartLine, placeCollectedOrder } from "../setup/orders";
import { createRestaurant } from "../setup/restaurants";
import { captureScreen } from "../support/captureScreen";
import { expect, test } from "../support/fixtures";
import { failRoute, holdRoute } from "../support/network";

const REPORT_ROUTE = "GET /merchant/restaurants/{id}/sales";
const DAY_MS = 86_400_000;
const DAILY_ORDER_COUNTS = [2, 3, 2, 4, 3, 4, 5];
const CUSTOMER_NAMES = [
	"Maya Okafor",
	"Jon Park",
	"Maximiliana-Josephine Vandenberg",
	"Priya Nair",
	"Theo Brandt",
];

/** Creates seven days of orders, with every payment source and one refund. Returns the owner. */
async function createWeekOfSales(api) {
	// 20:00 UTC is lunchtime in the restaurant's time zone.
	const startTimeMs = new Date().setUTCHours(20, 0, 0, 0);
	await setClock(api, startTimeMs);
	const { merchant } = await createSplitPaymentOrder(api);
	const customers = await Promise.all(
		CUSTOMER_NAMES.map((displayName) => createCustomer(api, { displayName })),
	);
	const orders = [];
	for (const [dayIndex, orderCount] of DAILY_ORDER_COUNTS.entries()) {
		await setClock(api, startTimeMs + dayIndex * DAY_MS);
		for (const [index, customer] of customers.slice(0, orderCount).entries()) {
			const lines = [buildCartLine(merchant.menuItems[index % 2], { quantity: index + 1 })];
			orders.push(await placeCollectedOrder(customer, merchant, { lines }));
		}
	}
	await refundOrder(merchant.owner, orders.at(-2));
	return merchant.owner;
}

test("a week of sales", async ({ api, openApp }) => {
	const page = await openApp(await createWeekOfSales(api));
	await page.getByRole("tab", { name: "Sales" }).click();
	await page.getByRole("tab", { name: "Today" }).click();
	await expect(page.getByText("4 orders")).toBeVisible();
	await captureScreen(page, "sales-today");

	await page.getByRole("tab", { name: "Last 7 days" }).click();
	await expect(page.getByText("Daily sales")).toBeVisible();
	await captureScreen(page, "sales");

	await page.getByText("How it was paid").evaluate((element) => element.scrollIntoView());
	await captureScreen(page, "sales-totals");

	await page.getByRole("button", { name: /Find or refund/ }).click();
	await expect(page.getByTestId("history-order").first()).toBeVisible();
	await captureScreen(page, "order-history");
});

test("sales without data", async ({ api, openApp }) => {
	const page = await openApp((await createRestaurant(api)).owner);
	await page.getByRole("tab", { name: "Sales" }).click();
	await expect(page.getByText("No sales in this period")).toBeVisible();
	await captureScreen(page, "sales-empty");

	await failRoute(page, REPORT_ROUTE);
	const releaseReport = await holdRoute(page, REPORT_ROUTE);
	await page.getByRole("tab", { name: "Today" }).click();
	await captureScreen(page, "sales-loading");

	releaseReport();
	await expect(page.getByRole("button", { name: "Try again" })).toBeVisible();
	await captureScreen(page, "sales-error");
});
