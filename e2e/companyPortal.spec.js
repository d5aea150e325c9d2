import { readFile } from "node:fs/promises";

import { ADMIN_LOGIN } from "../dev/testLogins";
import { createCustomer, signIn } from "./setup/accounts";
import { addEmployee, createCompany, createMealPlan } from "./setup/companies";
import { placeCollectedOrder } from "./setup/orders";
import { createRestaurant } from "./setup/restaurants";
import { expect, test } from "./support/fixtures";

function parseCents(amountText) {
	return Number(amountText.replace(/\D/g, ""));
}

test("a customer creates a company and lands in its portal", async ({ api, openApp }) => {
	const customer = await createCustomer(api);
	const page = await openApp(customer, { path: "/create-company" });

	await page.getByLabel("Company name").fill("Fernhill");
	await page.getByRole("button", { name: "Create company" }).click();

	await expect(page.getByRole("heading", { name: "Get started" })).toBeVisible();
	const { company } = await customer.api.get("/account");
	expect(company).toMatchObject({ name: "Fernhill", timeZone: "America/Los_Angeles" });
});

test("renaming the company updates an employee's open Perks", async ({ api, openApp }) => {
	const employer = await createCompany(api);
	const employeePage = await openApp(await addEmployee(employer), { path: "/perks" });
	await employeePage.getByText("You're with Fernhill").waitFor();
	const adminPage = await openApp(employer.admin, { path: "/company" });
	await adminPage.getByRole("button", { name: "Company settings" }).click();

	await adminPage.getByLabel("Company name").fill("Oakline");
	await adminPage.getByRole("button", { name: "Save changes" }).click();

	await expect(employeePage.getByText("You're with Oakline")).toBeVisible();
});

test("Spend shows the credit that paid for an employee's order", async ({ api, openApp }) => {
	const employer = await createCompany(api);
	const employee = await addEmployee(employer, { mealPlan: await createMealPlan(employer) });
	await placeCollectedOrder(employee, await createRestaurant(api));

	const page = await openApp(employer.admin, { path: "/company" });

	await expect(page.getByLabel("Total spent: $10.00, 1 order")).toBeVisible();
});

test("the exported statement adds up to the total on screen", async ({ api, openApp }) => {
	const page = await openApp(await signIn(api, ADMIN_LOGIN.email), { path: "/company" });
	await page.getByRole("button", { name: /change dates/ }).click();
	await page.getByRole("radio", { name: "Last 30 days" }).click();
	const totalText = await page.getByLabel("Total spent").getByText("$").innerText();
	await page.getByRole("button", { name: "Export" }).click();

	const downloadEvent = page.waitForEvent("download");
	await page.getByRole("button", { name: "Share CSV file" }).click();

	const csv = await readFile(await (await downloadEvent).path(), "utf8");
	const [header, ...rows] = csv.trimEnd().split("\r\n");
	const totalCents = rows.reduce((sum, row) => sum + parseCents(row.split(",").at(-1)), 0);
	expect(header).toMatch(/^\uFEFFDate,.*,Amount$/);
	expect(totalCents).toBe(parseCents(totalText));
});

test("an admin who is demoted loses the open portal", async ({ api, openApp }) => {
	const { company, admin } = await createCompany(api);
	const colleague = await addEmployee({ company, admin });
	const memberPath = `/companies/${company.id}/members/${colleague.id}`;
	await admin.api.patch(memberPath, { isAdmin: true });
	const page = await openApp(colleague, { path: "/company" });
	await expect(page.getByText("Nothing spent in this period")).toBeVisible();

	await admin.api.patch(memberPath, { isAdmin: false });

	await expect(page.getByText(`You're not an admin of ${company.name}`)).toBeVisible();
});
