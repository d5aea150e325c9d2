import { FILE_TRANSFER_TIMEOUT_MS } from "./sendRequest";

/** @import { DateRange } from "../../utils/dateRanges" */
/** @import { ApiClient } from "./client" */
/** @import * as Schema from "./schema" */

/**
 * @param {ApiClient} apiClient
 * @param {string} restaurantId
 * @param {DateRange} range
 * @returns {Promise<Schema.SalesReport>}
 */
export function getSalesReport(apiClient, restaurantId, range) {
	return apiClient.GET("/merchant/restaurants/{restaurant_id}/sales", {
		params: { path: { restaurant_id: restaurantId }, query: range },
	});
}

/**
 * Returns bytes, because decoding the response would drop the byte-order mark that Excel needs.
 * @param {ApiClient} apiClient
 * @param {string} restaurantId
 * @param {DateRange} range
 * @returns {Promise<Uint8Array>}
 */
export async function downloadSalesCsv(apiClient, restaurantId, range) {
	const buffer = await apiClient.GET("/merchant/restaurants/{restaurant_id}/sales.csv", {
		params: { path: { restaurant_id: restaurantId }, query: range },
		parseAs: "arrayBuffer",
		timeoutMs: FILE_TRANSFER_TIMEOUT_MS,
	});
	return new Uint8Array(buffer);
}
