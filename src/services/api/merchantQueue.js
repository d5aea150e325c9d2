/** @import { ApiClient } from "./client" */
/** @import * as Schema from "./schema" */

/**
 * @param {ApiClient} apiClient
 * @param {string} restaurantId
 * @returns {Promise<Schema.QueueEntry[]>}
 */
export async function getQueue(apiClient, restaurantId) {
	const { items } = await apiClient.GET("/merchant/restaurants/{restaurant_id}/queue", {
		params: { path: { restaurant_id: restaurantId } },
	});
	return items;
}

/**
 * @param {ApiClient} apiClient
 * @param {{orderId: string, prepMinutes: number}} transition
 */
export function acceptOrder(apiClient, { orderId, prepMinutes }) {
	return apiClient.POST("/merchant/orders/{order_id}/accept", {
		params: { path: { order_id: orderId } },
		body: { prepMinutes },
	});
}

/**
 * @param {ApiClient} apiClient
 * @param {{orderId: string, reason: string}} transition
 */
export function rejectOrder(apiClient, { orderId, reason }) {
	return apiClient.POST("/merchant/orders/{order_id}/reject", {
		params: { path: { order_id: orderId } },
		body: { reason },
	});
}

/**
 * @param {ApiClient} apiClient
 * @param {{orderId: string}} transition
 */
export function markOrderReady(apiClient, { orderId }) {
	return apiClient.POST("/merchant/orders/{order_id}/ready", {
		params: { path: { order_id: orderId } },
	});
}

/**
 * @param {ApiClient} apiClient
 * @param {{orderId: string}} transition
 */
export function markOrderCollected(apiClient, { orderId }) {
	return apiClient.POST("/merchant/orders/{order_id}/collect", {
		params: { path: { order_id: orderId } },
	});
}

/**
 * Accepts every placed order of the run, and returns all of its orders.
 * @param {ApiClient} apiClient
 * @param {{runId: string, prepMinutes: number}} transition
 * @returns {Promise<Schema.MerchantOrderFields[]>}
 */
export async function acceptRun(apiClient, { runId, prepMinutes }) {
	const { items } = await apiClient.POST("/merchant/runs/{run_id}/accept", {
		params: { path: { run_id: runId } },
		body: { prepMinutes },
	});
	return items;
}

/**
 * @param {ApiClient} apiClient
 * @param {{runId: string, reason: string}} transition
 */
export function rejectRun(apiClient, { runId, reason }) {
	return apiClient.POST("/merchant/runs/{run_id}/reject", {
		params: { path: { run_id: runId } },
		body: { reason },
	});
}

/**
 * @param {ApiClient} apiClient
 * @param {{runId: string}} transition
 */
export function markRunReady(apiClient, { runId }) {
	return apiClient.POST("/merchant/runs/{run_id}/ready", { params: { path: { run_id: runId } } });
}

/**
 * @param {ApiClient} apiClient
 * @param {{runId: string}} transition
 */
export function markRunCollected(apiClient, { runId }) {
	return apiClient.POST("/merchant/runs/{run_id}/collect", { params: { path: { run_id: runId } } });
}

/**
 * @param {ApiClient} apiClient
 * @param {{orderId: string} & Schema.DelayRequest} delay
 * @returns {Promise<Schema.MerchantOrderFields>}
 */
export function delayOrder(apiClient, { orderId, ...body }) {
	return apiClient.POST("/merchant/orders/{order_id}/delay", {
		params: { path: { order_id: orderId } },
		body,
	});
}

/**
 * Delays every accepted order of the run, and returns the first of them.
 * @param {ApiClient} apiClient
 * @param {{runId: string} & Schema.DelayRequest} delay
 * @returns {Promise<Schema.MerchantOrderFields>}
 */
export async function delayRun(apiClient, { runId, ...body }) {
	const { items } = await apiClient.POST("/merchant/runs/{run_id}/delay", {
		params: { path: { run_id: runId } },
		body,
	});
	return items.find(({ state, refundedAt }) => state === "accepted" && !refundedAt);
}

/**
 * @param {ApiClient} apiClient
 * @param {string} restaurantId
 * @param {Schema.PauseRequest} pause
 */
export function pauseOrders(apiClient, restaurantId, pause) {
	return apiClient.PUT("/merchant/restaurants/{restaurant_id}/pause", {
		params: { path: { restaurant_id: restaurantId } },
		body: pause,
	});
}

/**
 * @param {ApiClient} apiClient
 * @param {string} restaurantId
 */
export function resumeOrders(apiClient, restaurantId) {
	return apiClient.DELETE("/merchant/restaurants/{restaurant_id}/pause", {
		params: { path: { restaurant_id: restaurantId } },
	});
}
