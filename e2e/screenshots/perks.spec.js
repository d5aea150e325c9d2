import moment from "moment";

import { createCustomer } from "../setup/accounts";
import { openCheckout } from "../setup/checkout";
import { addEmployee, createCompany, createMealPlan } from "../setup/companies";
import { placeOrder } from "../setup/orders";
import { createRestaurant } from "../setup/restaurants";
import { captureScreen } from "../support/captureScreen";
import { expect, test } from "../support/fixtures";
import { failRoute, holdRoute } from "../support/network";

const EVERY_DAY = [1, 2, 3, 4, 5, 6, 7];
const END_DATE = moment().add(3, "weeks").format("YYYY-MM-DD");

async function createEmployer(api) {
	const { company, admin } = await createCompany(api);
	const mealPlan = await createMealPlan({ company, admin }, { amountCents: 1500 });
	const merchant = await createRestaurant(api, { name: "Hana Ramen" });
	const companyPath = `/companies/${company.id}`;
	await admin.api.post(`${companyPath}/incentives`, {
		restaurantId: merchant.restaurant.id,
		bonusPercent: 20,
		endsAt: END_DATE,
	});
	const updatePlan = (changes) =>
		admin.api.patch(`${companyPath}/meal-plans/${mealPlan.id}`, changes);
	return { company, admin, companyPath, mealPlan, merchant, updatePlan };
}

async function captureWhenVisible(page, text, name) {
	await expect(page.getByText(text).last()).toBeVisible();
	await captureScreen(page, name);
}

test("perks in each state of the plan", async ({ api, openApp }) => {
	const employer = await createEmployer(api);
	const { company, admin, companyPath, mealPlan, merchant, updatePlan } = employer;
	const employee = await addEmployee(employer, { mealPlan });
	await placeOrder(employee, { ...merchant, menuItems: merchant.menuItems.slice(1) });
	const page = await openApp(employee, { path: "/perks", pushPermission: "refused" });
	await captureWhenVisible(page, /Noodles · \d/, "perks");

	await admin.api.post(`${companyPath}/credits`, {
		userIds: [employee.id],
		amountCents: 2500,
		message: "Thanks for a great launch week",
		expiresOn: END_DATE,
	});
	await updatePlan({ amountCents: 500 });
	await captureWhenVisible(page, "Used up", "perks-used-up");

	const localDate = new Date().toLocaleDateString("en-CA", { timeZone: company.timeZone });
	const today = moment(localDate).isoWeekday();
	await updatePlan({ amountCents: 1500, allowedDays: EVERY_DAY.filter((day) => day !== today) });
	await captureWhenVisible(page, "Not today", "perks-not-today");

	await updatePlan({
		isPaused: true,
		period: "month",
		amountCents: 120_000,
		name: "Engineering and design late dinners",
	});
	await captureWhenVisible(page, "has paused", "perks-paused");

	await admin.api.post(`${companyPath}/meal-plan-assignments`, { userIds: null, mealPlanId: null });
	await captureWhenVisible(page, "A gift from", "perks-credit-only");

	await admin.api.post(`${companyPath}/meal-plan-assignments`, {
		userIds: null,
		mealPlanId: mealPlan.id,
	});
	await admin.api.post("/account/deletion");
	await captureWhenVisible(page, "On hold", "perks-company-inactive");

	await page.getByRole("button", { name: "Leave company" }).click();
	await captureWhenVisible(page, "Yes, leave", "perks-leave");
});

test("perks of an admin without a plan", async ({ api, openApp }) => {
	const { admin } = await createCompany(api);
	const page = await openApp(admin, { path: "/perks" });
	await captureWhenVisible(page, "not on a meal plan", "perks-no-plan");
});

test("perks loading, failed and empty, and an invitation", async ({ api, openApp }) => {
	const { admin, companyPath, mealPlan } = await createEmployer(api);
	const customer = await createCustomer(api);
	const page = await openApp(customer, { path: null, pushPermission: "refused" });
	const restoreRoute = await failRoute(page, "GET /perks");
	const releaseRoute = await holdRoute(page, "GET /perks");
	await page.goto("/account");
	await page.getByRole("button", { name: "Perks" }).click();
	await expect(page.getByRole("heading", { name: "Perks" })).toBeVisible();
	await captureScreen(page, "perks-loading");

	releaseRoute();
	await captureWhenVisible(page, "Try again", "perks-failed");

	await restoreRoute();
	await page.getByRole("button", { name: "Try again" }).click();
	await captureWhenVisible(page, "Lunch, on your company", "perks-empty");

	await admin.api.post(`${companyPath}/invitations`, {
		emails: [customer.email],
		mealPlanId: mealPlan.id,
	});
	await captureWhenVisible(page, "The company will see", "perks-invitation");

	await page.getByRole("button", { name: "Back" }).click();
	await page.getByRole("tab", { name: "Home" }).last().click();
	await captureWhenVisible(page, "The company will see", "home-invitation");

	await page.getByRole("button", { name: "Decline" }).click();
	await captureWhenVisible(page, "Decline this invitation?", "home-invitation-decline");
});

test("company credit at checkout, and an incentive on Home and Restaurant", async ({
	api,
	openApp,
}) => {
	const employer = await createEmployer(api);
	const { mealPlan, merchant, updatePlan } = employer;
	const employee = await addEmployee(employer, { mealPlan });
	const page = await openApp(employee, { path: null });
	await openCheckout(page, employee, merchant);
	await captureWhenVisible(page, "20% bonus", "checkout-credit");

	await updatePlan({ amountCents: 3000 });
	await captureWhenVisible(page, "No card needed", "checkout-credit-covers-all");

	await updatePlan({ isPaused: true });
	await captureWhenVisible(page, "has paused", "checkout-credit-unavailable");

	await page.getByRole("button", { name: "Back" }).click();
	await page.getByText("+20%").scrollIntoViewIfNeeded();
	await captureScreen(page, "home-incentive");

	await page.getByText("+20%").click();
	await captureWhenVisible(page, "20% further here", "restaurant-incentive");
});
