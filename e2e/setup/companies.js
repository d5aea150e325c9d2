import { interceptRoute } from "../support/network";
import { createCustomer } from "./accounts";

/** Creates an approved company and its admin. */
export async function createCompany(
	api,
	{ name = "Fernhill", timeZone = "America/Los_Angeles" } = {},
) {
	const admin = await createCustomer(api, { displayName: "Dana Whitfield" });
	const company = await admin.api.post("/companies", { name, timeZone });
	return { company, admin };
}

/** Creates a plan of $10 a day, on every day and at every restaurant, unless `overrides` differ. */
export function createMealPlan({ company, admin }, overrides) {
	return admin.api.post(`/companies/${company.id}/meal-plans`, {
		name: "Daily lunch",
		amountCents: 1000,
		period: "day",
		allowedDays: [1, 2, 3, 4, 5, 6, 7],
		...overrides,
	});
}

/** Creates a customer who has accepted an invitation. `customerOptions` go to `createCustomer`. */
export async function addEmployee({ company, admin }, { mealPlan, ...customerOptions } = {}) {
	const employee = await createCustomer(admin.api, customerOptions);
	await admin.api.post(`/companies/${company.id}/invitations`, {
		emails: [employee.email],
		mealPlanId: mealPlan?.id,
	});
	const { items } = await employee.api.get("/invitations");
	await employee.api.post(`/invitations/${items[0].id}/accept`);
	return employee;
}

/** The dev server approves every company at once, and only the operator's CLI changes a status. */
export function overrideCompanyStatus(page, status) {
	return interceptRoute(page, "GET /companies/{id}", async (interception) => {
		const response = await interception.fetch();
		await interception.fulfill({ response, json: { ...(await response.json()), status } });
	});
}
