import { screen } from "@testing-library/react-native";

import { buildAdminState, buildCompany } from "../../../factories/companies";
import { buildCompanyMember } from "../../../factories/companyPeople";
import { buildMealPlan } from "../../../factories/mealPlans";
import { findButton } from "../../../support/findButton";
import { expectRoute, renderApp } from "../../../support/renderApp";

const ASSIGN_ROUTE = "POST /companies/{company_id}/meal-plan-assignments";
const MEAL_PLAN = buildMealPlan();
const PLAN_PARAMS = { purpose: "mealPlan", mealPlanId: MEAL_PLAN.id };
const MAYA = buildCompanyMember();
const JON = buildCompanyMember({ displayName: "Jon Keller", email: "jon@example.com" });

async function submitSelection(params, checkboxNames) {
	const app = await renderApp({
		state: {
			...buildAdminState(buildCompany({ memberCount: 2 })),
			mealPlans: [buildMealPlan({ name: "Late dinner" }), MEAL_PLAN],
			companyMembers: [JON, MAYA],
		},
		route: { name: "ChooseMembers", params },
	});
	for (const name of checkboxNames) {
		await app.user.press(await screen.findByRole("checkbox", { name }));
	}
	await app.user.press(await screen.findByRole("button", { name: /^Continue/, disabled: false }));
	return app;
}

test.each([
	["the selected members", [/Jon/, /Maya/], [JON.userId, MAYA.userId]],
	["everyone", [/Everyone/], null],
	["everyone but a deselected member", [/Everyone/, /Jon/], [MAYA.userId]],
])("ChooseMembers assigns the route's plan to %s", async (_, checkboxNames, expectedUserIds) => {
	const { api, user } = await submitSelection(PLAN_PARAMS, checkboxNames);

	await user.press(await findButton("Save plan"));

	await screen.findByText(/Plan saved/);
	expect(api.getRequests(ASSIGN_ROUTE)[0].body).toEqual({
		userIds: expectedUserIds,
		mealPlanId: MEAL_PLAN.id,
	});
});

test("ChooseMembers returns to the previous screen once the plan is saved", async () => {
	const { user } = await submitSelection(PLAN_PARAMS, [/Maya/]);

	await user.press(await findButton("Save plan"));

	await expectRoute("Home");
});

test("ChooseMembers requires a choice between several plans", async () => {
	await submitSelection({ purpose: "mealPlan" }, [/Maya/]);

	expect(await findButton("Save plan")).toBeDisabled();
});

test("ChooseMembers passes the recipients of a credit to GiveCredit", async () => {
	await submitSelection({ purpose: "credit" }, [/Maya/]);

	await expectRoute("GiveCredit", { members: [MAYA] });
});
