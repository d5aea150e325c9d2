import { buildCostEstimate, buildMealPlan } from "../../../factories/mealPlans";
import { createList, getRecordById } from "../responses";

export const createState = () => ({ mealPlans: [], costEstimate: buildCostEstimate() });

export const routes = {
	"GET /companies/{company_id}/meal-plans": ({ state }) => createList(state.mealPlans),
	"POST /companies/{company_id}/meal-plans": ({ state, body }) => {
		const mealPlan = buildMealPlan({ ...body, memberCount: 0, maxMonthlyCents: 0 });
		state.mealPlans.push(mealPlan);
		return mealPlan;
	},
	"PATCH /companies/{company_id}/meal-plans/{meal_plan_id}": ({ state, params, body }) =>
		Object.assign(getRecordById(state.mealPlans, params.meal_plan_id), body),
	"DELETE /companies/{company_id}/meal-plans/{meal_plan_id}": ({ state, params }) => {
		state.mealPlans = state.mealPlans.filter(({ id }) => id !== params.meal_plan_id);
	},
	"GET /companies/{company_id}/meal-plan-estimate": ({ state, query }) =>
		query.budgetCents ? state.costEstimate : { ...state.costEstimate, suggestedAmountCents: null },
};
