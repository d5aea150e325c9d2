/** @import { ApiClient } from "./client" */
/** @import * as Schema from "./schema" */

/**
 * @param {ApiClient} apiClient
 * @param {string} companyId
 * @returns {Promise<Schema.IncentiveResponse[]>}
 */
export async function listIncentives(apiClient, companyId) {
	const { items } = await apiClient.GET("/companies/{company_id}/incentives", {
		params: { path: { company_id: companyId } },
	});
	return items;
}

/**
 * @param {ApiClient} apiClient
 * @param {string} companyId
 * @param {Schema.IncentiveCreate} incentive
 * @returns {Promise<Schema.IncentiveResponse>}
 */
export function createIncentive(apiClient, companyId, incentive) {
	return apiClient.POST("/companies/{company_id}/incentives", {
		params: { path: { company_id: companyId } },
		body: incentive,
	});
}

/**
 * @param {ApiClient} apiClient
 * @param {string} companyId
 * @param {string} incentiveId
 * @returns {Promise<void>}
 */
export function deleteIncentive(apiClient, companyId, incentiveId) {
	return apiClient.DELETE("/companies/{company_id}/incentives/{incentive_id}", {
		params: { path: { company_id: companyId, incentive_id: incentiveId } },
	});
}
