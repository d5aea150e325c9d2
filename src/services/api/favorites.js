/** @import { ApiClient } from "./client" */

/**
 * @param {ApiClient} apiClient
 * @param {string} restaurantId
 * @param {boolean} isFavorite
 * @returns {Promise<void>}
 */
export function setFavorite(apiClient, restaurantId, isFavorite) {
	const options = { params: { path: { restaurant_id: restaurantId } } };
	return isFavorite
		? apiClient.PUT("/restaurants/{restaurant_id}/favorite", options)
		: apiClient.DELETE("/restaurants/{restaurant_id}/favorite", options);
}
