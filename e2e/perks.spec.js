import { createCustomer } from "./setup/accounts";
import { getPayButton, openCheckout } from "./setup/checkout";
import { addEmployee, createCompany, createMealPlan } from "./setup/companies";
import { placeOrder } from "./setup/orders";
import { createRestaurant } from "./setup/restaurants";
import { listPayments } from "./setup/wallet";
import { expect, test } from "./support/fixtures";

test.use({ isSeeded: false });

async function createPlanMember(api, amountCents) {
	const employer = await createCompany(api);
	return addEmployee(employer, { mealPlan: await createMealPlan(employer, { amountCents }) });
}

function createTaxFreeRestaurant(api, priceCents) {
	return createRestaurant(api, {
		taxRatePercent: 0,
		menu: [{ category: "Bowls", name: "Teriyaki bowl", priceCents }],
	});
}

test("acceptance check 9: a 1,250-cent order on a 1,000-cent daily plan charges 250", async ({
	api,
	openApp,
}) => {
	const employee = await createPlanMember(api, 1000);
	const page = await openApp(employee, { path: null });
	await openCheckout(page, employee, await createTaxFreeRestaurant(api, 1250));
	await expect(page.getByText("Daily lunch credit")).toBeVisible();
	const earlierPaymentCount = (await listPayments(api)).length;

	await getPayButton(page).filter({ hasText: "$2.50" }).click();

	await expect(page.getByRole("heading", { name: "Order placed" })).toBeVisible();
	const { items: orders } = await employee.api.get("/orders");
	expect(orders).toMatchObject([{ subtotalCents: 1250, perkCreditCents: 1000, totalCents: 250 }]);
	expect((await listPayments(api)).slice(earlierPaymentCount)).toMatchObject([
		{ amountCents: 250 },
	]);
});

test("an invitation appears on Home, and accepting it starts the meal plan", async ({
	api,
	openApp,
}) => {
	const { company, admin } = await createCompany(api);
	const mealPlan = await createMealPlan({ company, admin });
	const customer = await createCustomer(api);
	const page = await openApp(customer);
	await page.getByText("Near work").waitFor();
	await admin.api.post(`/companies/${company.id}/invitations`, {
		emails: [customer.email],
		mealPlanId: mealPlan.id,
	});

	await page.getByRole("button", { name: "Accept" }).click();

	await expect(page.getByText("left of $10.00 today")).toBeVisible();
	expect(await customer.api.get("/account")).toMatchObject({ company: { id: company.id } });
});

test("Perks shows the new balance after an order on another device", async ({ api, openApp }) => {
	const employee = await createPlanMember(api, 1000);
	const merchant = await createTaxFreeRestaurant(api, 800);
	const page = await openApp(employee, { path: "/perks" });
	await page.getByText("$10.00", { exact: true }).waitFor();

	await placeOrder(employee, merchant);

	await expect(page.getByText("$2.00", { exact: true })).toBeVisible();
});
