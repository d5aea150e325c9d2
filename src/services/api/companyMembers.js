import { MAX_PAGE_SIZE } from "../../constants/pagination";

/** @import { ApiClient } from "./client" */
/** @import * as Schema from "./schema" */

/**
 * @param {ApiClient} apiClient
 * @param {string} companyId
 * @param {{q?: string, cursor?: string, limit?: number}} query
 * @returns {Promise<Schema.PageCompanyMemberResponse>}
 */
export function listCompanyMembers(apiClient, companyId, query) {
	return apiClient.GET("/companies/{company_id}/members", {
		params: { path: { company_id: companyId }, query },
	});
}

/**
 * Requests every page.
 * @param {ApiClient} apiClient
 * @param {string} companyId
 * @returns {Promise<Schema.CompanyMemberResponse[]>}
 */
export async function listAllCompanyMembers(apiClient, companyId) {
	const members = [];
	let cursor;
	do {
		const page = await listCompanyMembers(apiClient, companyId, { cursor, limit: MAX_PAGE_SIZE });
		members.push(...page.items);
		cursor = page.nextCursor;
	} while (cursor);
	return members;
}

/**
 * @param {ApiClient} apiClient
 * @param {string} companyId
 * @param {string} userId
 * @param {Schema.CompanyMemberUpdate} changes
 */
export function updateCompanyMember(apiClient, companyId, userId, changes) {
	return apiClient.PATCH("/companies/{company_id}/members/{user_id}", {
		params: { path: { company_id: companyId, user_id: userId } },
		body: changes,
	});
}

/**
 * @param {ApiClient} apiClient
 * @param {string} companyId
 * @param {string} userId
 */
export function removeCompanyMember(apiClient, companyId, userId) {
	return apiClient.DELETE("/companies/{company_id}/members/{user_id}", {
		params: { path: { company_id: companyId, user_id: userId } },
	});
}

/**
 * @param {ApiClient} apiClient
 * @param {string} companyId
 * @param {Schema.PlanAssignment} assignment
 */
export function assignMealPlan(apiClient, companyId, assignment) {
	return apiClient.POST("/companies/{company_id}/meal-plan-assignments", {
		params: { path: { company_id: companyId } },
		body: assignment,
	});
}
