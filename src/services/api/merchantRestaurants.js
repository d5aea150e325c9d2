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

/**
 * @param {ApiClient} apiClient
 * @param {Schema.RestaurantCreate} body
 * @returns {Promise<Schema.MerchantRestaurantResponse>}
 */
export function createRestaurant(apiClient, body) {
	return apiClient.POST("/merchant/restaurants", { body });
}

/**
 * @param {ApiClient} apiClient
 * @param {string} restaurantId
 * @param {Schema.RestaurantUpdate} body
 * @returns {Promise<Schema.MerchantRestaurantResponse>}
 */
export function updateRestaurant(apiClient, restaurantId, body) {
	return apiClient.PATCH("/merchant/restaurants/{restaurant_id}", {
		params: { path: { restaurant_id: restaurantId } },
		body,
	});
}

/**
 * @param {ApiClient} apiClient
 * @param {string} restaurantId
 */
export function deleteDraftRestaurant(apiClient, restaurantId) {
	return apiClient.DELETE("/merchant/restaurants/{restaurant_id}", {
		params: { path: { restaurant_id: restaurantId } },
	});
}

/**
 * @param {ApiClient} apiClient
 * @param {string} restaurantId
 * @returns {Promise<Schema.MerchantRestaurantResponse>}
 */
export function submitRestaurant(apiClient, restaurantId) {
	return apiClient.POST("/merchant/restaurants/{restaurant_id}/submit", {
		params: { path: { restaurant_id: restaurantId } },
	});
}

/**
 * @param {ApiClient} apiClient
 * @param {string} restaurantId
 * @param {{pickedFile: object, onProgress: (fraction: number) => void}} upload
 * @returns {Promise<Schema.MerchantRestaurantResponse>}
 */
export function uploadRestaurantPhoto(apiClient, restaurantId, upload) {
	return apiClient.uploadFile("PUT", "/merchant/restaurants/{restaurant_id}/photo", {
		params: { path: { restaurant_id: restaurantId } },
		...upload,
	});
}

/**
 * @param {ApiClient} apiClient
 * @param {string} restaurantId
 */
export function deleteRestaurantPhoto(apiClient, restaurantId) {
	return apiClient.DELETE("/merchant/restaurants/{restaurant_id}/photo", {
		params: { path: { restaurant_id: restaurantId } },
	});
}
