import { act, screen, waitFor } from "@testing-library/react-native";

import { buildAdminState, buildCompany } from "../../../factories/companies";
import { buildCostEstimate, buildMealPlan } from "../../../factories/mealPlans";
import { buildRestaurant } from "../../../factories/restaurants";
import { findButton } from "../../../support/findButton";
import { expectRoute, renderApp } from "../../../support/renderApp";

const COMPANY = buildCompany({ memberCount: 40, invitationCount: 360 });
const MEAL_PLAN = buildMealPlan({ memberCount: 20, invitedCount: 10 });
const AMOUNT_LABEL = "Amount per person";
const CREATE_ROUTE = "POST /companies/{company_id}/meal-plans";
const UPDATE_ROUTE = "PATCH /companies/{company_id}/meal-plans/{meal_plan_id}";
const ESTIMATE_ROUTE = "GET /companies/{company_id}/meal-plan-estimate";

async function renderEditor({ params = { mealPlanId: MEAL_PLAN.id }, ...state } = {}) {
	const app = await renderApp({
		state: { ...buildAdminState(COMPANY), mealPlans: [MEAL_PLAN], ...state },
		route: { name: "MealPlanEditor", params },
	});
	await screen.findByLabelText(AMOUNT_LABEL);
	return app;
}

async function fillNewPlan(user, amountText = "12,5") {
	await user.paste(screen.getByLabelText("Plan name"), "Lunch ");
	await user.type(screen.getByLabelText(AMOUNT_LABEL), amountText);
}

test("Create plan sends the form with the amount in cents", async () => {
	const { api, user } = await renderEditor({ params: {} });
	await fillNewPlan(user);
	await user.press(screen.getByRole("tab", { name: "A week" }));
	await user.press(screen.getByRole("checkbox", { name: "Monday" }));

	await user.press(await findButton("Create plan"));

	await screen.findByText("Your plan is ready");
	expect(api.getRequests(CREATE_ROUTE)[0].body).toEqual({
		id: expect.any(String),
		name: "Lunch",
		amountCents: 1250,
		period: "week",
		allowedDays: [2, 3, 4, 5],
		restaurantIds: [],
		isPaused: false,
	});
});

test("Create plan sends the same id after a failure", async () => {
	const { api, user } = await renderEditor({ params: {} });
	api.failRoute(CREATE_ROUTE);
	await fillNewPlan(user);
	await user.press(await findButton("Create plan"));
	await screen.findByRole("alert");

	await user.press(await findButton("Create plan"));

	await waitFor(() => expect(api.getRequests(CREATE_ROUTE)).toHaveLength(2));
	const [firstRequest, secondRequest] = api.getRequests(CREATE_ROUTE);
	expect(secondRequest.body.id).toBe(firstRequest.body.id);
});

test("Assign to members opens ChooseMembers with the created plan", async () => {
	const { api, user } = await renderEditor({ params: {} });
	await fillNewPlan(user);
	await user.press(await findButton("Create plan"));

	await user.press(await findButton("Assign to members"));

	await expectRoute("ChooseMembers", { mealPlanId: api.state.mealPlans.at(-1).id });
});

test("Add people opens ChooseMembers with the edited plan", async () => {
	const { user } = await renderEditor();

	await user.press(await findButton(/Add people/));

	await expectRoute("ChooseMembers", { mealPlanId: MEAL_PLAN.id });
});

test("the preview follows the form", async () => {
	const { user } = await renderEditor();

	await user.press(screen.getByRole("checkbox", { name: "Saturday" }));

	expect(screen.getByText("a day, Monday to Saturday")).toBeOnTheScreen();
});

test("a malformed amount stays in its field with an error and is not sent", async () => {
	const { api, user } = await renderEditor({ params: {} });
	await fillNewPlan(user, "12,500");

	await user.press(await findButton("Create plan"));

	expect(await screen.findByRole("alert")).toHaveTextContent(/no thousands separator/);
	expect(screen.getByLabelText(AMOUNT_LABEL)).toHaveDisplayValue("12,500");
	expect(api.getRequests(CREATE_ROUTE)).toEqual([]);
});

test.each([
	["a new plan", {}, "400"],
	["an existing plan", { mealPlanId: MEAL_PLAN.id }, "30"],
])("the head count of %s includes invited people", async (_, params, expectedCount) => {
	await renderEditor({ params });

	expect(screen.getByLabelText("Head count")).toHaveDisplayValue(expectedCount);
});

test.each([
	["follows people who join the plan", "Monthly budget", "35"],
	["keeps a typed value when people join the plan", "Head count", "500"],
])("the head count %s", async (_, editedFieldLabel, expectedCount) => {
	const { api, user } = await renderEditor();
	await user.paste(screen.getByLabelText(editedFieldLabel), "500");
	api.state.mealPlans[0].memberCount = 25;

	await act(async () => api.events.publish({ type: "company", id: COMPANY.id }));

	await screen.findByText("25 people and 10 invited");
	expect(screen.getByLabelText("Head count")).toHaveDisplayValue(expectedCount);
});

test("the estimate follows the head count", async () => {
	const { api, user } = await renderEditor();

	await user.paste(screen.getByLabelText("Head count"), "45");

	expect(await screen.findByText("$15.00 × 23 days × 45 people")).toBeOnTheScreen();
	expect(api.getRequests(ESTIMATE_ROUTE).at(-1).query).toMatchObject({ memberCount: "45" });
});

test("the suggestion for a budget replaces the amount", async () => {
	const { user } = await renderEditor({
		costEstimate: buildCostEstimate({ suggestedAmountCents: 724 }),
	});
	await user.paste(screen.getByLabelText("Monthly budget"), "5000");

	await user.press(await findButton("Use $7.24 a day"));

	expect(screen.getByLabelText(AMOUNT_LABEL)).toHaveDisplayValue("7.24");
});

test("Save changes sends only the changed fields", async () => {
	const { api, user } = await renderEditor();
	await user.press(screen.getByRole("switch", { name: /Pause/ }));

	await user.press(await findButton("Save changes"));

	await expectRoute("Home");
	expect(api.getRequests(UPDATE_ROUTE)[0].body).toEqual({ isPaused: true });
});

test("the picker adds several restaurants to the plan", async () => {
	const restaurants = [buildRestaurant(), buildRestaurant({ name: "Forno" })];
	const { api, user } = await renderEditor({ restaurants });
	await user.press(screen.getByRole("radio", { name: "Only the ones I choose" }));
	await user.press(await screen.findByRole("checkbox", { name: /Kumo/ }));
	await user.press(screen.getByRole("checkbox", { name: /Forno/ }));
	await user.press(await findButton("Done, 2 chosen"));

	await user.press(await findButton("Save changes"));

	await waitFor(() =>
		expect(api.state.mealPlans[0].restaurantIds).toEqual(restaurants.map(({ id }) => id)),
	);
});

test("a restricted plan is not saved without a restaurant", async () => {
	const restaurant = buildRestaurant({ name: "Forno" });
	const { api, user } = await renderEditor({
		mealPlans: [{ ...MEAL_PLAN, restaurantIds: [restaurant.id], restaurants: [restaurant] }],
	});
	await user.press(await findButton("Remove Forno"));

	await user.press(await findButton("Save changes"));

	expect(await screen.findByText("Add at least one restaurant")).toBeOnTheScreen();
	expect(api.getRequests(UPDATE_ROUTE)).toEqual([]);
});

test("a plan is not saved without an allowed day", async () => {
	const { user } = await renderEditor({ mealPlans: [{ ...MEAL_PLAN, allowedDays: [5] }] });
	await user.press(screen.getByRole("checkbox", { name: "Friday" }));

	await user.press(await findButton("Save changes"));

	expect(await screen.findByText("Choose at least one day")).toBeOnTheScreen();
});

test("a failed save shows an alert and keeps the input", async () => {
	const { api, user } = await renderEditor();
	api.failRoute(UPDATE_ROUTE);
	await user.paste(screen.getByLabelText(AMOUNT_LABEL), "18");

	await user.press(await findButton("Save changes"));

	expect(await screen.findByRole("alert")).toBeOnTheScreen();
	expect(screen.getByLabelText(AMOUNT_LABEL)).toHaveDisplayValue("18.00");
});

test("Delete removes the plan and closes the editor despite unsaved changes", async () => {
	const { api, user } = await renderEditor();
	await user.press(screen.getByRole("checkbox", { name: "Sunday" }));
	await user.press(await findButton("Delete this plan"));

	await user.press(await findButton("Delete"));

	await expectRoute("Home");
	expect(api.state.mealPlans).toEqual([]);
});

test("Delete this plan is absent once the plan has funded an order", async () => {
	await renderEditor({ mealPlans: [{ ...MEAL_PLAN, hasFundedOrder: true }] });

	expect(screen.queryByText("Delete this plan")).not.toBeOnTheScreen();
});

test("Save changes reports that another admin has deleted the plan", async () => {
	const { api, user } = await renderEditor();
	api.state.mealPlans = [];
	await act(async () => api.events.publish({ type: "company", id: COMPANY.id }));

	await user.press(await findButton("Save changes"));

	expect(await screen.findByRole("alert")).toHaveTextContent(/may have been removed/);
});

test("Back asks for confirmation after a change", async () => {
	const { user } = await renderEditor();
	await user.press(screen.getByRole("checkbox", { name: "Sunday" }));

	await user.press(await findButton("Back"));

	expect(await screen.findByText("Discard your changes?")).toBeOnTheScreen();
});

test("Back needs no confirmation if only the budget was typed", async () => {
	const { user } = await renderEditor();
	await user.paste(screen.getByLabelText("Monthly budget"), "5000");

	await user.press(await findButton("Back"));

	await expectRoute("Home");
});
