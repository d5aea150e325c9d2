import { ADMIN_LOGIN } from "../../dev/testLogins";
import { signIn } from "../setup/accounts";
import {
	addEmployee,
	createCompany,
	createMealPlan,
	overrideCompanyStatus,
} from "../setup/companies";
import { captureScreen } from "../support/captureScreen";
import { chooseRoster, PEOPLE_PATH } from "../support/companyPeopleScreens";
import { expect, test } from "../support/fixtures";
import { getButton } from "../support/getButton";
import { holdRoute } from "../support/network";

test("members loading", async ({ api, openApp }) => {
	const page = await openApp(await signIn(api, ADMIN_LOGIN.email), { path: null });
	await holdRoute(page, "GET /companies/{id}/members");
	await page.goto(PEOPLE_PATH);
	await expect(getButton(page, "Set plan")).toBeVisible();
	await captureScreen(page, "people-loading");
});

test("a company's members", async ({ api, openApp }) => {
	const page = await openApp(await signIn(api, ADMIN_LOGIN.email), { path: PEOPLE_PATH });
	await expect(page.getByText("Jon Keller")).toBeVisible();
	await captureScreen(page, "people");

	await page.getByLabel("Search by name or e-mail").fill("zzz");
	await expect(page.getByText("Nobody matches")).toBeVisible();
	await captureScreen(page, "people-no-matches");

	await getButton(page, "Clear search").click();
	await page.getByText("Jon Keller").click();
	await captureScreen(page, "people-member");

	await getButton(page, "Remove from Northwind").click();
	await expect(page.getByText("Remove Jon Keller?")).toBeVisible();
	await captureScreen(page, "people-remove");

	await getButton(page, "Cancel").click();
	await getButton(page, "Set plan").click();
	await page.getByRole("checkbox", { name: "Jon Keller" }).click();
	await page.getByRole("checkbox", { name: "Maya Okafor" }).click();
	await captureScreen(page, "people-selection");

	await getButton(page, "Continue, 2 people").click();
	await captureScreen(page, "people-set-plan");
});

test("inviting people", async ({ api, openApp }) => {
	const { company, admin } = await createCompany(api);
	const mealPlan = await createMealPlan({ company, admin });
	const page = await openApp(admin, { path: PEOPLE_PATH });
	await expect(page.getByText("Just you so far")).toBeVisible();
	await captureScreen(page, "people-empty");

	await getButton(page, "Invite people").click();
	await captureScreen(page, "invite-people");

	await page
		.getByLabel("E-mail addresses")
		.fill("Kim Lee <kim@example.com>\nalex@example\nrobin@example.com");
	await getButton(page, "Continue, 2 people").click();
	await captureScreen(page, "invite-people-invalid");

	await page.getByRole("tab", { name: "From a file" }).click();
	await captureScreen(page, "invite-people-file");

	await chooseRoster(page, ["Contact,Backup", "kim@example.com,lee@example.com"]);
	await expect(page.getByText("several e-mail columns")).toBeVisible();
	await captureScreen(page, "invite-people-file-error");

	await chooseRoster(page, [
		"Name,Work email,Status",
		"Alex Chen,alex@example.com,Active",
		"Bea Novak,bea@example.com,Terminated",
		`Dana Whitfield,${admin.email},Active`,
		"Eli Moss,,Active",
		"Kim Lee,kim@example.com,Active",
		"Kim Lee,kim@example.com,Active",
		"Maximiliane Featherstonehaugh,maximiliane.featherstonehaugh@operations.example.com,Active",
		"Robin Shah,robin at example.com,Active",
	]);
	await expect(page.getByText("staff.csv")).toBeVisible();
	await captureScreen(page, "invite-people-roster");

	await getButton(page, "See why").click();
	await captureScreen(page, "invite-people-row-errors");

	await getButton(page, "Continue, 3 people").click();
	await page.getByRole("radio", { name: mealPlan.name }).click();
	await captureScreen(page, "invite-people-plan");

	await getButton(page, "Send invitations").click();
	await expect(page.getByText("3 people invited")).toBeVisible();
	await captureScreen(page, "people-invited");

	await page.getByRole("button", { name: "kim@example.com" }).click();
	await captureScreen(page, "people-invitation");
});

test("inviting before approval", async ({ api, openApp }) => {
	const { admin } = await createCompany(api);
	const page = await openApp(admin, { path: null });
	await overrideCompanyStatus(page, "pending");
	await page.goto(PEOPLE_PATH);
	await getButton(page, "Invite people").click();
	await expect(page.getByText("We're still reviewing")).toBeVisible();
	await captureScreen(page, "invite-people-pending");
});

test("giving credit", async ({ api, openApp }) => {
	const { company, admin } = await createCompany(api);
	await addEmployee({ company, admin });
	const page = await openApp(admin, { path: PEOPLE_PATH });
	await page.getByRole("tab", { name: "Credits" }).click();
	await expect(page.getByText("Say thanks with lunch")).toBeVisible();
	await captureScreen(page, "credits-empty");

	await getButton(page, "Give credit").click();
	await page.getByRole("checkbox", { name: "Everyone" }).click();
	await getButton(page, "Continue, 2 people").click();
	await getButton(page, "Continue").click();
	await captureScreen(page, "give-credit-invalid");

	await page.getByRole("radio", { name: "$25.00" }).click();
	await page.getByLabel("Message (optional)").fill("Thanks for a great quarter!");
	await captureScreen(page, "give-credit");

	await getButton(page, /^Continue/).click();
	await captureScreen(page, "give-credit-confirm");

	await getButton(page, "Give $50.00").click();
	await expect(page.getByText("$25.00 each", { exact: true })).toBeVisible();
	await captureScreen(page, "credits");
});
