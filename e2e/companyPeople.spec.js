import { addEmployee, createCompany, createMealPlan } from "./setup/companies";
import { chooseRoster, PEOPLE_PATH } from "./support/companyPeopleScreens";
import { expect, test } from "./support/fixtures";
import { getButton } from "./support/getButton";
import { interceptRoute } from "./support/network";

test("a roster invites its active people on the chosen plan", async ({ api, openApp }) => {
	const { company, admin } = await createCompany(api);
	const mealPlan = await createMealPlan({ company, admin });
	const page = await openApp(admin, { path: PEOPLE_PATH });
	await getButton(page, "Invite people").click();
	await page.getByRole("tab", { name: "From a file" }).click();

	await chooseRoster(page, [
		"Name;Work email;Status",
		"Kim Lee;kim@example.com;Active",
		"Alex Chen;alex@example.com;Terminated",
		"Robin Shah;;Active",
	]);
	await getButton(page, "Continue, 1 person").click();
	await page.getByRole("radio", { name: mealPlan.name }).click();
	await getButton(page, "Send invitation").click();

	await expect(page.getByText("1 person invited")).toBeVisible();
	const { items } = await admin.api.get(`/companies/${company.id}/invitations`);
	expect(items).toMatchObject([{ email: "kim@example.com", mealPlanId: mealPlan.id }]);
});

test("a person who accepts appears in the open list of members", async ({ api, openApp }) => {
	const { company, admin } = await createCompany(api);
	const page = await openApp(admin, { path: PEOPLE_PATH });
	await expect(page.getByText("Just you so far")).toBeVisible();

	await addEmployee({ company, admin }, { displayName: "Kim Lee" });

	await expect(page.getByText("Kim Lee")).toBeVisible();
});

test("a credit repeated after a lost response is given once", async ({ api, openApp }) => {
	const { company, admin } = await createCompany(api);
	const employee = await addEmployee({ company, admin }, { displayName: "Kim Lee" });
	const page = await openApp(admin, { path: PEOPLE_PATH });
	await page.getByText("Kim Lee").click();
	await getButton(page, "Give credit").click();
	await page.getByLabel("Amount per person").click();
	await page.getByLabel("Amount per person").fill("20");
	await getButton(page, /^Continue/).click();
	const restoreRoute = await interceptRoute(
		page,
		"POST /companies/{id}/credits",
		async (interception) => {
			await interception.fetch();
			await interception.abort();
		},
	);
	await getButton(page, "Give $20.00").click();
	await expect(page.getByText("We can't reach Swingby")).toBeVisible();
	await restoreRoute();

	await getButton(page, "Give $20.00").click();

	await expect(page.getByText("$20.00 given to 1 person")).toBeVisible();
	expect((await employee.api.get("/perks")).remainingCents).toBe(2000);
});
