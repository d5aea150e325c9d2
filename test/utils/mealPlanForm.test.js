import {
	buildMealPlanFormValues,
	buildMealPlanRequest,
	getMealPlanChanges,
} from "../../src/utils/mealPlanForm";
import { buildMealPlan } from "../factories/mealPlans";
import { buildRestaurant } from "../factories/restaurants";

const RESTAURANT = buildRestaurant();
const MEAL_PLAN = buildMealPlan({ restaurantIds: [RESTAURANT.id], restaurants: [RESTAURANT] });

function buildRequest(mealPlan, editedValues) {
	return buildMealPlanRequest({ ...buildMealPlanFormValues(mealPlan), ...editedValues });
}

test("buildMealPlanRequest keeps the id of a restaurant that is no longer listed", () => {
	expect(buildRequest({ ...MEAL_PLAN, restaurants: [] }).restaurantIds).toEqual([RESTAURANT.id]);
});

test("buildMealPlanRequest omits the chosen restaurants of an unrestricted plan", () => {
	expect(buildRequest(MEAL_PLAN, { isRestricted: false }).restaurantIds).toEqual([]);
});

test.each([
	["a new plan", undefined],
	["an existing plan", MEAL_PLAN],
])("getMealPlanChanges is empty for the initial values of %s", (_, mealPlan) => {
	expect(getMealPlanChanges(buildRequest(mealPlan), mealPlan)).toEqual({});
});

test("getMealPlanChanges returns only the edited fields", () => {
	const editedValues = { amountCents: 900, allowedDays: [1, 2, 3, 4, 6] };

	expect(getMealPlanChanges(buildRequest(MEAL_PLAN, editedValues), MEAL_PLAN)).toEqual(
		editedValues,
	);
});
