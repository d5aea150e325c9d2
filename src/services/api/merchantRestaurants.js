/** @import { ApiClient } from "./client" */
/** @import * as Schema from "./schema" */

/**
 * @param {ApiClient} apiClient
 * @returns {Promise<Schema.MerchantRestaurantResponse[]>}
 */
export async function listMerchantRestaurants(apiClient) {
	const { items } = await apiClient.GET("/merchant/restaurants");
	return items;
}
