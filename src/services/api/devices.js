/** @import { ApiClient } from "./client" */
/** @import * as Schema from "./schema" */

/**
 * @param {ApiClient} apiClient
 * @param {Schema.DeviceRequest} device
 */
export function registerDevice(apiClient, device) {
	return apiClient.POST("/devices", { body: device });
}

/**
 * Deletes the current session's device token.
 * @param {ApiClient} apiClient
 */
export function deleteDevice(apiClient) {
	return apiClient.DELETE("/devices");
}
