/** @import { ApiClient } from "./client" */
/** @import * as Schema from "./schema" */

/**
 * @param {ApiClient} apiClient
 * @returns {Promise<Schema.PerksResponse>}
 */
export function getPerks(apiClient) {
	return apiClient.GET("/perks");
}

/** @param {ApiClient} apiClient */
export function leaveCompany(apiClient) {
	return apiClient.DELETE("/account/company");
}
