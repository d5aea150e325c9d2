/** @import { ApiClient } from "./client" */
/** @import * as Schema from "./schema" */

/**
 * @param {ApiClient} apiClient
 * @param {Schema.paths["/orders"]["get"]["parameters"]["query"]} query
 * @returns {Promise<Schema.PageOrderResponse>}
 */
export function listOrders(apiClient, query) {
	return apiClient.GET("/orders", { params: { query } });
}

/**
 * @param {ApiClient} apiClient
 * @param {string} orderId
 * @returns {Promise<Schema.OrderResponse>}
 */
export function getOrder(apiClient, orderId) {
	return apiClient.GET("/orders/{order_id}", { params: { path: { order_id: orderId } } });
}

/**
 * @param {ApiClient} apiClient
 * @param {string} orderId
 * @returns {Promise<Schema.OrderResponse>}
 */
export function cancelOrder(apiClient, orderId) {
	return apiClient.POST("/orders/{order_id}/cancel", { params: { path: { order_id: orderId } } });
}

/**
 * @param {ApiClient} apiClient
 * @param {string} orderId
 * @returns {Promise<Schema.ReceiptResponse>}
 */
export function getReceipt(apiClient, orderId) {
	return apiClient.GET("/orders/{order_id}/receipt", { params: { path: { order_id: orderId } } });
}

/**
 * Sends the receipt to the account's e-mail address.
 * @param {ApiClient} apiClient
 * @param {string} orderId
 * @returns {Promise<void>}
 */
export function mailReceipt(apiClient, orderId) {
	return apiClient.POST("/orders/{order_id}/receipt/email", {
		params: { path: { order_id: orderId } },
	});
}
