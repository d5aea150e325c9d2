/** @import { ApiClient } from "./client" */
/** @import * as Schema from "./schema" */

/**
 * @param {ApiClient} apiClient
 * @param {Schema.paths["/restaurants"]["get"]["parameters"]["query"]} query
 * @returns {Promise<Schema.PageRestaurantListItem>}
 */
export function listRestaurants(apiClient, query) {
	return apiClient.GET("/restaurants", { params: { query } });
}

/**
 * @param {ApiClient} apiClient
 * @param {string} restaurantId
 * @returns {Promise<Schema.RestaurantResponse>}
 */
export function getRestaurant(apiClient, restaurantId) {
	return apiClient.GET("/restaurants/{restaurant_id}", {
		params: { path: { restaurant_id: restaurantId } },
	});
}

/**
 * @param {ApiClient} apiClient
 * @param {string} restaurantId
 * @returns {Promise<Schema.MenuItemResponse[]>}
 */
export async function getMenu(apiClient, restaurantId) {
	const { items } = await apiClient.GET("/restaurants/{restaurant_id}/menu", {
		params: { path: { restaurant_id: restaurantId } },
	});
	return items;
}
