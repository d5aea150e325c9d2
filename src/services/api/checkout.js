/** @import { ApiClient } from "./client" */
/** @import * as Schema from "./schema" */

/**
 * @param {ApiClient} apiClient
 * @param {string} restaurantId
 * @returns {Promise<Schema.PickupSlot[]>}
 */
export async function listPickupSlots(apiClient, restaurantId) {
	const { items } = await apiClient.GET("/restaurants/{restaurant_id}/pickup-slots", {
		params: { path: { restaurant_id: restaurantId } },
	});
	return items;
}

/**
 * @param {ApiClient} apiClient
 * @param {Schema.Cart} cart
 * @returns {Promise<Schema.QuoteResponse>}
 */
export function quoteOrder(apiClient, cart) {
	return apiClient.POST("/orders/quote", { body: cart });
}

/**
 * Idempotent on `order.id`: a repeat returns the existing order.
 * @param {ApiClient} apiClient
 * @param {Schema.OrderCreate} order
 * @returns {Promise<Schema.OrderResponse>}
 */
export function placeOrder(apiClient, order) {
	return apiClient.POST("/orders", { body: order });
}

/**
 * Splits an order's lines into those available now, at current prices, and the rest.
 * @param {ApiClient} apiClient
 * @param {string} orderId
 * @returns {Promise<Schema.ReorderResponse>}
 */
export function prepareReorder(apiClient, orderId) {
	return apiClient.GET("/orders/{order_id}/reorder", { params: { path: { order_id: orderId } } });
}
