/** @import { ApiClient } from "./client" */
/** @import * as Schema from "./schema" */

/**
 * @param {ApiClient} apiClient
 * @param {string} companyId
 * @param {string} [cursor]
 * @returns {Promise<Schema.PageCreditGrantResponse>}
 */
export function listCreditGrants(apiClient, companyId, cursor) {
	return apiClient.GET("/companies/{company_id}/credits", {
		params: { path: { company_id: companyId }, query: { cursor } },
	});
}

/**
 * @param {ApiClient} apiClient
 * @param {string} companyId
 * @param {Schema.CreditGrantCreate} grant
 * @returns {Promise<Schema.CreditGrantResponse>} The existing grant if `grant.id` was used before.
 */
export function grantCredit(apiClient, companyId, grant) {
	return apiClient.POST("/companies/{company_id}/credits", {
		params: { path: { company_id: companyId } },
		body: grant,
	});
}
