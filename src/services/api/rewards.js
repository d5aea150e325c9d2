/** @import { ApiClient } from "./client" */
/** @import * as Schema from "./schema" */

/**
 * @param {ApiClient} apiClient
 * @returns {Promise<Schema.RewardsResponse>}
 */
export function getRewards(apiClient) {
	return apiClient.GET("/rewards");
}
