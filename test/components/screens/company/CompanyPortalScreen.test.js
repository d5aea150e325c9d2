import { screen } from "@testing-library/react-native";

import { buildCompany } from "../../../factories/companies";
import { buildMealPlan } from "../../../factories/mealPlans";
import { findButton } from "../../../support/findButton";
import { expectRoute, renderApp } from "../../../support/renderApp";
import { renderPortal } from "../../../support/renderPortal";

test.each([
	["plans", "Plans"],
	["unknown", "Spend"],
])("the portal with tab=%s selects %s", async (tab, name) => {
	await renderPortal({ tab });

	expect(screen.getByRole("tab", { name })).toBeSelected();
});

test("the portal of a pending company offers a plan but no invitations", async () => {
	await renderPortal({ company: buildCompany({ status: "pending", memberCount: 1 }) });

	expect(await findButton(/Create a meal plan/)).toBeOnTheScreen();
	expect(screen.getByText(/being reviewed/)).toBeOnTheScreen();
	expect(screen.queryByRole("button", { name: /Invite your people/ })).toBeNull();
});

test("the portal offers invitations as soon as the company is approved", async () => {
	const company = buildCompany({ status: "pending", memberCount: 1 });
	const { api, publishCompanyEvent } = await renderPortal({ company });

	api.state.companies[0].status = "approved";
	await publishCompanyEvent();

	expect(await findButton(/Invite your people/)).toBeOnTheScreen();
	expect(screen.queryByText(/being reviewed/)).toBeNull();
});

test("the checklist marks the first step as done if the company has a plan", async () => {
	await renderPortal({
		company: buildCompany({ memberCount: 1 }),
		state: { mealPlans: [buildMealPlan()] },
	});

	expect(await screen.findByText("1 step left")).toBeOnTheScreen();
	expect(screen.queryByRole("button", { name: /Create a meal plan/ })).toBeNull();
});

test("the portal of a suspended company says that its credit doesn't pay", async () => {
	await renderPortal({ company: buildCompany({ status: "suspended" }) });

	expect(screen.getByRole("alert")).toHaveTextContent(/suspended, so its credit doesn't pay/);
});

test("the portal leads a user who stops being an admin back to Account", async () => {
	const { api, user, publishCompanyEvent } = await renderPortal();

	api.state.companies = [];
	await publishCompanyEvent();
	await user.press(await findButton("Back to Account"));

	await expectRoute("Account");
});

test("the portal requests no company for a customer", async () => {
	const { api } = await renderApp({ route: { name: "CompanyPortal" } });

	expect(await screen.findByText("You're not a company admin")).toBeOnTheScreen();
	expect(api.getRequests("GET /companies/{company_id}")).toEqual([]);
});
