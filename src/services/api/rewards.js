/** @import { ApiClient } from "./client" */
/** @import * as Schema from "./schema" */

/**
 * @param {ApiClient} apiClient
 * @returns {Promise<Schema.RewardsResponse>}
 */
export function getRewards(apiClient) {
	return apiClient.GET("/rewards");
}

/**
 * @param {ApiClient} apiClient
 * @param {{cursor?: string}} query
 * @returns {Promise<Schema.PagePointsEntryResponse>}
 */
export function listPointsEntries(apiClient, query) {
	return apiClient.GET("/rewards/points", { params: { query } });
}

/**
 * @param {ApiClient} apiClient
 * @param {Schema.RedemptionRequest} body Repeating an `id` redeems nothing more.
 */
export function redeemPoints(apiClient, body) {
	return apiClient.POST("/rewards/redemptions", { body });
}
