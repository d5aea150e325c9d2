/** @import { ApiClient } from "./client" */
/** @import * as Schema from "./schema" */
/** @typedef {{id: string, restaurantId: string}} MenuItemReference */

/**
 * @param {ApiClient} apiClient
 * @param {string} restaurantId
 * @param {Schema.MenuItemCreate} body
 * @returns {Promise<Schema.MenuItemResponse>}
 */
export function createMenuItem(apiClient, restaurantId, body) {
	return apiClient.POST("/merchant/restaurants/{restaurant_id}/menu-items", {
		params: { path: { restaurant_id: restaurantId } },
		body,
	});
}

/**
 * @param {ApiClient} apiClient
 * @param {MenuItemReference} menuItem
 * @param {Schema.MenuItemUpdate} body
 * @returns {Promise<Schema.MenuItemResponse>}
 */
export function updateMenuItem(apiClient, menuItem, body) {
	return apiClient.PATCH("/merchant/restaurants/{restaurant_id}/menu-items/{menu_item_id}", {
		params: buildItemParams(menuItem),
		body,
	});
}

/**
 * @param {ApiClient} apiClient
 * @param {MenuItemReference} menuItem
 */
export function deleteMenuItem(apiClient, menuItem) {
	return apiClient.DELETE("/merchant/restaurants/{restaurant_id}/menu-items/{menu_item_id}", {
		params: buildItemParams(menuItem),
	});
}

/**
 * @param {ApiClient} apiClient
 * @param {MenuItemReference} menuItem
 * @returns {Promise<Schema.MenuItemResponse>}
 */
export function uploadMenuItemPhoto(apiClient, menuItem, { pickedFile, onProgress }) {
	return apiClient.uploadFile(
		"PUT",
		"/merchant/restaurants/{restaurant_id}/menu-items/{menu_item_id}/photo",
		{
			params: buildItemParams(menuItem),
			pickedFile,
			onProgress,
		},
	);
}

/**
 * @param {ApiClient} apiClient
 * @param {MenuItemReference} menuItem
 */
export function deleteMenuItemPhoto(apiClient, menuItem) {
	return apiClient.DELETE("/merchant/restaurants/{restaurant_id}/menu-items/{menu_item_id}/photo", {
		params: buildItemParams(menuItem),
	});
}

/**
 * @param {ApiClient} apiClient
 * @param {MenuItemReference} menuItem
 * @param {Schema.StockUpdate} body
 * @returns {Promise<Schema.MenuItemResponse>}
 */
export function setStockStatus(apiClient, menuItem, body) {
	return apiClient.PUT("/merchant/restaurants/{restaurant_id}/menu-items/{menu_item_id}/stock", {
		params: buildItemParams(menuItem),
		body,
	});
}

/**
 * @param {ApiClient} apiClient
 * @param {string} restaurantId
 * @param {string[]} menuItemIds
 */
export function sortMenu(apiClient, restaurantId, menuItemIds) {
	return apiClient.PUT("/merchant/restaurants/{restaurant_id}/menu/order", {
		params: { path: { restaurant_id: restaurantId } },
		body: { menuItemIds },
	});
}

/**
 * @param {ApiClient} apiClient
 * @param {string} restaurantId
 * @param {Schema.CategoryRename} body
 */
export function renameCategory(apiClient, restaurantId, body) {
	return apiClient.POST("/merchant/restaurants/{restaurant_id}/menu/category-renames", {
		params: { path: { restaurant_id: restaurantId } },
		body,
	});
}

/**
 * Deletes every item of the category `name`.
 * @param {ApiClient} apiClient
 * @param {string} restaurantId
 * @param {string} name
 */
export function deleteCategory(apiClient, restaurantId, name) {
	return apiClient.POST("/merchant/restaurants/{restaurant_id}/menu/category-deletions", {
		params: { path: { restaurant_id: restaurantId } },
		body: { name },
	});
}

function buildItemParams({ id, restaurantId }) {
	return { path: { restaurant_id: restaurantId, menu_item_id: id } };
}
