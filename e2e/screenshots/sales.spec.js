import { OWNER_LOGINS } from "../../dev/testLogins";
import { signIn } from "../setup/accounts";
import { createRestaurant } from "../setup/restaurants";
import { captureScreen } from "../support/captureScreen";
import { expect, test } from "../support/fixtures";
import { failRoute, holdRoute } from "../support/network";

const REPORT_ROUTE = "GET /merchant/restaurants/{id}/sales";

test("a month of sales", async ({ api, openApp }) => {
	const page = await openApp(await signIn(api, OWNER_LOGINS.kumo.email));
	await page.getByRole("tab", { name: "Sales" }).click();
	await page.getByRole("button", { name: /change dates/ }).click();
	await page.getByRole("radio", { name: "Last 30 days" }).click();
	await expect(page.getByText("Choose dates")).toBeHidden();
	await expect(page.getByText("Daily sales")).toBeVisible();
	await captureScreen(page, "sales");

	await page.getByText("How it was paid").evaluate((element) => element.scrollIntoView());
	await captureScreen(page, "sales-totals");

	await page.getByText("Best sellers").evaluate((element) => element.scrollIntoView());
	await captureScreen(page, "sales-best-sellers");

	await page.getByRole("button", { name: /Look up an order/ }).click();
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
	await page.getByRole("radio", { name: "Today" }).click();
	await captureScreen(page, "sales-loading");

	releaseReport();
	await expect(page.getByRole("button", { name: "Try again" })).toBeVisible();
	await captureScreen(page, "sales-error");
});
