import { SAMPLE_ADDRESS } from "../../dev/testLogins";
import { addEmployee, createCompany, createMealPlan } from "../setup/companies";
import { savePlace } from "../setup/places";
import { captureScreen } from "../support/captureScreen";
import { expect, test } from "../support/fixtures";
import { getButton } from "../support/getButton";
import { holdRoute } from "../support/network";

async function createCompanyNearRestaurants(api) {
	const employer = await createCompany(api);
	const { address, lat, lng } = SAMPLE_ADDRESS;
	await savePlace(employer.admin, "work", { address, lat, lng });
	return employer;
}

test("a first meal plan", async ({ api, openApp }) => {
	const { admin } = await createCompanyNearRestaurants(api);
	const page = await openApp(admin, { path: "/company?tab=plans" });
	await expect(getButton(page, "Create a plan")).toBeVisible();
	await captureScreen(page, "plans-empty");

	await getButton(page, "Create a plan").click();
	await getButton(page, "Create plan").click();
	await captureScreen(page, "plan-editor-invalid");

	await page.getByLabel("Plan name").fill("Weekday lunch");
	await page.getByLabel("Amount per person").fill("15");
	await page.getByLabel("Head count").fill("400");
	await page.getByLabel("Monthly budget").fill("100000");
	await getButton(page, "Use $10.86 a day").scrollIntoViewIfNeeded();
	await captureScreen(page, "plan-editor-budget");

	await page.getByRole("radio", { name: "Only the ones I choose" }).click();
	await page.getByRole("checkbox", { name: "Kumo Noodle Bar" }).click();
	await page.getByRole("checkbox", { name: "La Esquina" }).click();
	await captureScreen(page, "plan-restaurant-picker");

	await getButton(page, /^Done/).click();
	await getButton(page, /^Add restaurants/).scrollIntoViewIfNeeded();
	await captureScreen(page, "plan-editor-restaurants");

	await getButton(page, "Create plan").click();
	await expect(page.getByText("Your plan is ready")).toBeVisible();
	await captureScreen(page, "plan-created");
});

test("existing meal plans", async ({ api, openApp }) => {
	const employer = await createCompany(api);
	const mealPlan = await createMealPlan(employer, {
		name: "Weekday lunch",
		amountCents: 1500,
		allowedDays: [1, 2, 3, 4, 5],
	});
	await addEmployee(employer, { mealPlan });
	await createMealPlan(employer, {
		name: "Weekend on-call dinners for customer operations",
		amountCents: 12_000,
		period: "month",
		allowedDays: [6, 7],
		isPaused: true,
	});
	const page = await openApp(employer.admin, { path: "/company?tab=plans" });
	await expect(getButton(page, /^Weekday lunch/)).toBeVisible();
	await captureScreen(page, "plans");

	await getButton(page, /^Weekday lunch/).click();
	await expect(page.getByText("× 23 days")).toBeVisible();
	await captureScreen(page, "plan-editor");

	await getButton(page, "Delete this plan").click();
	await captureScreen(page, "plan-editor-delete");

	await getButton(page, "Keep it").click();
	await page.getByRole("switch").click();
	await getButton(page, "Back").click();
	await captureScreen(page, "plan-editor-discard");

	await getButton(page, "Discard").click();
	await holdRoute(page, "GET /companies/{id}/incentives");
	await page.getByRole("tab", { name: "Incentives" }).click();
	await captureScreen(page, "incentives-loading");
});

test("incentives", async ({ api, openApp }) => {
	const { admin } = await createCompanyNearRestaurants(api);
	const page = await openApp(admin, { path: "/company?tab=incentives" });
	await expect(getButton(page, "Create an incentive")).toBeVisible();
	await captureScreen(page, "incentives-empty");

	await getButton(page, "Create an incentive").click();
	await getButton(page, "Start incentive").click();
	await captureScreen(page, "incentive-create-invalid");

	await getButton(page, /^Choose a restaurant/).click();
	await getButton(page, /^Kumo Noodle Bar/).click();
	await captureScreen(page, "incentive-create");

	await getButton(page, "Start incentive").click();
	await expect(getButton(page, /^End the/)).toBeVisible();
	await captureScreen(page, "incentives");

	await getButton(page, /^End the/).click();
	await captureScreen(page, "incentive-end");
});
