/** @import { ApiClient } from "./client" */
/** @import * as Schema from "./schema" */

/** @typedef {Schema.operations["estimate_meal_plan_cost"]["parameters"]["query"]} CostEstimateQuery */

/**
 * @param {ApiClient} apiClient
 * @param {string} companyId
 * @returns {Promise<Schema.MealPlanResponse[]>}
 */
export async function listMealPlans(apiClient, companyId) {
	const { items } = await apiClient.GET("/companies/{company_id}/meal-plans", {
		params: { path: { company_id: companyId } },
	});
	return items;
}

/**
 * @param {ApiClient} apiClient
 * @param {string} companyId
 * @param {Schema.MealPlanCreate} mealPlan
 * @returns {Promise<Schema.MealPlanResponse>}
 */
export function createMealPlan(apiClient, companyId, mealPlan) {
	return apiClient.POST("/companies/{company_id}/meal-plans", {
		params: { path: { company_id: companyId } },
		body: mealPlan,
	});
}

/**
 * @param {ApiClient} apiClient
 * @param {string} companyId
 * @param {string} mealPlanId
 * @param {Schema.MealPlanUpdate} changes
 * @returns {Promise<Schema.MealPlanResponse>}
 */
export function updateMealPlan(apiClient, companyId, mealPlanId, changes) {
	return apiClient.PATCH("/companies/{company_id}/meal-plans/{meal_plan_id}", {
		params: { path: { company_id: companyId, meal_plan_id: mealPlanId } },
		body: changes,
	});
}

/**
 * Fails with `meal_plan_in_use` once the plan has funded an order.
 * @param {ApiClient} apiClient
 * @param {string} companyId
 * @param {string} mealPlanId
 * @returns {Promise<void>}
 */
export function deleteMealPlan(apiClient, companyId, mealPlanId) {
	return apiClient.DELETE("/companies/{company_id}/meal-plans/{meal_plan_id}", {
		params: { path: { company_id: companyId, meal_plan_id: mealPlanId } },
	});
}

/**
 * @param {ApiClient} apiClient
 * @param {string} companyId
 * @param {CostEstimateQuery} query
 * @returns {Promise<Schema.CostEstimate>}
 */
export function estimateMealPlanCost(apiClient, companyId, query) {
	return apiClient.GET("/companies/{company_id}/meal-plan-estimate", {
		params: { path: { company_id: companyId }, query },
	});
}
