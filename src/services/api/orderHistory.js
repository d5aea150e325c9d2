/** @import { ApiClient } from "./client" */
/** @import * as Schema from "./schema" */

/**
 * @param {ApiClient} apiClient
 * @param {string} restaurantId
 * @param {{pickupCode?: string, cursor?: string, limit?: number}} query
 * @returns {Promise<Schema.PageHistoryOrder>}
 */
export function listRestaurantOrders(apiClient, restaurantId, query) {
	return apiClient.GET("/merchant/restaurants/{restaurant_id}/orders", {
		params: { path: { restaurant_id: restaurantId }, query },
	});
}

/**
 * @param {ApiClient} apiClient
 * @param {string} orderId
 */
export function refundOrder(apiClient, orderId) {
	return apiClient.POST("/merchant/orders/{order_id}/refund", {
		params: { path: { order_id: orderId } },
	});
}
