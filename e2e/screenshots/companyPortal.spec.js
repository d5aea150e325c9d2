import { ADMIN_LOGIN } from "../../dev/testLogins";
import { createCustomer, signIn } from "../setup/accounts";
import { createCompany, createMealPlan, overrideCompanyStatus } from "../setup/companies";
import { captureScreen } from "../support/captureScreen";
import { expect, test } from "../support/fixtures";
import { getButton } from "../support/getButton";
import { enableAirplaneMode, failRoute, holdRoute } from "../support/network";

const REPORT_ROUTE = "GET /companies/{id}/spend";

test("a new company", async ({ api, openApp }) => {
	const admin = await createCustomer(api);
	const page = await openApp(admin, { path: "/create-company" });
	await page.getByLabel("Company name").fill("Fernhill Architects");
	await captureScreen(page, "create-company");

	await getButton(page, "Create company").click();
	await expect(page.getByText("Get started")).toBeVisible();
	await captureScreen(page, "portal-new");

	await getButton(page, "Company settings").click();
	await captureScreen(page, "company-settings");

	await getButton(page, /Los Angeles time/).click();
	await captureScreen(page, "company-time-zone");

	await getButton(page, "Close").click();
	await getButton(page, "Back").click();
	const { company } = await admin.api.get("/account");
	await overrideCompanyStatus(page, "pending");
	await createMealPlan({ company, admin });
	await expect(page.getByText("being reviewed")).toBeVisible();
	await captureScreen(page, "portal-pending");

	await overrideCompanyStatus(page, "suspended");
	await createMealPlan({ company, admin }, { name: "Late dinner" });
	await expect(page.getByText("is suspended")).toBeVisible();
	await captureScreen(page, "portal-suspended");

	await admin.api.delete("/account/company");
	await expect(getButton(page, "Back to Account")).toBeVisible();
	await captureScreen(page, "portal-not-admin");
});

test("spend loading", async ({ api, openApp }) => {
	const { admin } = await createCompany(api);
	const page = await openApp(admin, { path: "/company?tab=plans" });
	await holdRoute(page, REPORT_ROUTE);
	await page.getByRole("tab", { name: "Spend" }).click();
	await captureScreen(page, "spend-loading");
});

test("a month of spend", async ({ api, openApp }) => {
	const page = await openApp(await signIn(api, ADMIN_LOGIN.email), { path: "/company" });
	await getButton(page, /change dates/).click();
	await captureScreen(page, "spend-dates");

	await page.getByRole("radio", { name: "Last 30 days" }).click();
	await expect(page.getByText("Top places")).toBeVisible();
	await captureScreen(page, "spend");

	const reconnect = await enableAirplaneMode(page);
	await expect(getButton(page, "Export")).toBeDisabled();
	await captureScreen(page, "spend-offline");

	await reconnect();
	await page.getByText("Totals include bonuses").scrollIntoViewIfNeeded();
	await captureScreen(page, "spend-breakdowns");

	await getButton(page, /^Top people: See all/).click();
	await captureScreen(page, "spend-people");

	await getButton(page, "Back").click();
	await getButton(page, "Export").click();
	await captureScreen(page, "spend-export");

	await getButton(page, "Close").click();
	await getButton(page, /change dates/).click();
	const startDate = new Date(Date.now() - 360 * 24 * 60 * 60 * 1000).toISOString().slice(0, 10);
	await page.getByLabel("Start date").fill(startDate);
	await getButton(page, "Show these dates").click();
	await page.getByRole("slider", { name: "Monthly spend" }).click({ position: { x: 285, y: 60 } });
	await captureScreen(page, "spend-year");

	await failRoute(page, REPORT_ROUTE);
	await getButton(page, "Previous period").click();
	await expect(getButton(page, "Try again")).toBeVisible();
	await captureScreen(page, "spend-failed");
});
