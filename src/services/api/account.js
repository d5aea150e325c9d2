/** @import { ApiClient } from "./client" */
/** @import * as Schema from "./schema" */

/**
 * @param {ApiClient} apiClient
 * @returns {Promise<Schema.AccountResponse>}
 */
export function getAccount(apiClient) {
	return apiClient.GET("/account");
}

/**
 * @param {ApiClient} apiClient
 * @param {Schema.UserUpdate} changes
 * @returns {Promise<Schema.AccountResponse>}
 */
export function updateAccount(apiClient, changes) {
	return apiClient.PATCH("/account", { body: changes });
}

/** @param {ApiClient} apiClient */
export function requestAccountDeletion(apiClient) {
	return apiClient.POST("/account/deletion");
}
