/** @import { ApiClient } from "./client" */

/**
 * @param {ApiClient} apiClient
 * @param {string} restaurantId
 * @returns {Promise<string[]>} Menu item ids, the most ordered first.
 */
export async function listPopularItemIds(apiClient, restaurantId) {
	const { items } = await apiClient.GET("/restaurants/{restaurant_id}/popular-items", {
		params: { path: { restaurant_id: restaurantId } },
	});
	return items.map((item) => item.menuItemId);
}
