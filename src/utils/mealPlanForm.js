import { shallow } from "zustand/shallow";

/** @import * as Schema from "../services/api/schema" */

export const MAX_PLAN_NAME_LENGTH = 80;
export const MAX_PLAN_RESTAURANT_COUNT = 100;

const NEW_PLAN = {
	name: "",
	amountCents: null,
	period: "day",
	allowedDays: [1, 2, 3, 4, 5],
	restaurantIds: [],
	restaurants: [],
	isPaused: false,
};

// `restaurants` omits suspended restaurants. Dropping their ids could open the plan to every restaurant.
const UNLISTED_RESTAURANT = { name: "No longer listed", cuisines: [], photo: null };

/** @param {Schema.MealPlanResponse} [mealPlan] */
export function buildMealPlanFormValues(mealPlan = NEW_PLAN) {
	const { name, amountCents, period, allowedDays, restaurantIds, restaurants, isPaused } = mealPlan;
	return {
		name,
		amountCents,
		period,
		allowedDays,
		isPaused,
		isRestricted: restaurantIds.length > 0,
		restaurants: restaurantIds.map(
			(id) =>
				restaurants.find((restaurant) => restaurant.id === id) ?? { ...UNLISTED_RESTAURANT, id },
		),
	};
}

/** @returns {Schema.MealPlanCreate} */
export function buildMealPlanRequest({ name, isRestricted, restaurants, ...fields }) {
	return {
		...fields,
		name: name.trim(),
		restaurantIds: isRestricted ? restaurants.map(({ id }) => id) : [],
	};
}

/**
 * Returns the fields of `request` that differ from `mealPlan`.
 * @param {Schema.MealPlanCreate} request
 * @param {Schema.MealPlanResponse} [mealPlan]
 * @returns {Schema.MealPlanUpdate}
 */
export function getMealPlanChanges(request, mealPlan = NEW_PLAN) {
	return Object.fromEntries(
		Object.entries(request).filter(([key, value]) => !shallow(value, mealPlan[key])),
	);
}
