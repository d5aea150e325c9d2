import { SAMPLE_ADDRESS } from "../dev/testLogins";
import { addEmployee, createCompany, createMealPlan } from "./setup/companies";
import { savePlace } from "./setup/places";
import { expect, test } from "./support/fixtures";
import { getButton } from "./support/getButton";

test("an admin creates a plan with the amount that fits a budget", async ({ api, openApp }) => {
	const { admin, company } = await createCompany(api);
	const page = await openApp(admin, { path: "/company?tab=plans" });
	await getButton(page, "Create a plan").click();
	await page.getByLabel("Plan name").fill("Lunch");
	await page.getByLabel("Head count").fill("400");
	await page.getByLabel("Monthly budget").fill("100000");

	await getButton(page, "Use $10.86 a day").click();
	await expect(page.getByText("At most $99,912.00 a month for 400 people")).toBeVisible();
	await getButton(page, "Create plan").click();

	await expect(page.getByText("Your plan is ready")).toBeVisible();
	const { items } = await admin.api.get(`/companies/${company.id}/meal-plans`);
	expect(items).toMatchObject([{ amountCents: 1086, period: "day", allowedDays: [1, 2, 3, 4, 5] }]);
});

test("a plan's cost includes the people invited to it", async ({ api, openApp }) => {
	const { admin, company } = await createCompany(api);
	const mealPlan = await createMealPlan({ admin, company }, { period: "month" });
	const page = await openApp(admin, { path: "/company?tab=plans" });

	await admin.api.post(`/companies/${company.id}/invitations`, {
		emails: ["kim@example.com", "alex@example.com"],
		mealPlanId: mealPlan.id,
	});

	await expect(page.getByText("At most $20.00 a month")).toBeVisible();
});

test("pausing a plan stops its members' credit", async ({ api, openApp }) => {
	const employer = await createCompany(api);
	const employee = await addEmployee(employer, { mealPlan: await createMealPlan(employer) });
	const page = await openApp(employer.admin, { path: "/company?tab=plans" });
	await getButton(page, /^Daily lunch/).click();

	await page.getByRole("switch").click();
	await getButton(page, "Save changes").click();

	await expect(page.getByText("Paused", { exact: true })).toBeVisible();
	expect((await employee.api.get("/perks")).mealPlan.unavailableReason).toBe("paused");
});

test("deleting an unused plan leaves its member without a plan", async ({ api, openApp }) => {
	const employer = await createCompany(api);
	const employee = await addEmployee(employer, { mealPlan: await createMealPlan(employer) });
	const page = await openApp(employer.admin, { path: "/company?tab=plans" });
	await getButton(page, /^Daily lunch/).click();

	await getButton(page, "Delete this plan").click();
	await getButton(page, "Delete").click();

	await expect(getButton(page, "Create a plan")).toBeVisible();
	expect((await employee.api.get("/perks")).mealPlan).toBeNull();
});

test("an incentive gives an employee what its example states", async ({ api, openApp }) => {
	const employer = await createCompany(api);
	const employee = await addEmployee(employer, { mealPlan: await createMealPlan(employer) });
	const { address, lat, lng } = SAMPLE_ADDRESS;
	await savePlace(employer.admin, "work", { address, lat, lng });
	const page = await openApp(employer.admin, { path: "/company?tab=incentives" });
	await getButton(page, "Create an incentive").click();
	await getButton(page, /^Choose a restaurant/).click();
	await getButton(page, /^Kumo Noodle Bar/).click();
	await expect(page.getByText("On a $12.00 order")).toBeVisible();

	await getButton(page, "Start incentive").click();

	await expect(getButton(page, "End the 20% bonus at Kumo Noodle Bar")).toBeVisible();
	expect((await employee.api.get("/perks")).incentives).toMatchObject([{ usableCents: 1200 }]);
});
