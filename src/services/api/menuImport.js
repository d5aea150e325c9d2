import { FILE_TRANSFER_TIMEOUT_MS } from "./sendRequest";

/** @import { ApiClient } from "./client" */
/** @import * as Schema from "./schema" */

/**
 * Reads a menu file. Nothing is written.
 * @param {ApiClient} apiClient
 * @param {string} restaurantId
 * @param {import("../adapters/fileService").PickedFile} pickedFile
 * @param {Schema.ColumnMapping} [mapping] Replaces the mapping that the server detects.
 * @returns {Promise<Schema.MenuImportPreview>}
 */
export function previewMenuImport(apiClient, restaurantId, pickedFile, mapping) {
	return apiClient.uploadFile("POST", "/merchant/restaurants/{restaurant_id}/menu/import-preview", {
		params: { path: { restaurant_id: restaurantId }, query: mapping },
		pickedFile,
	});
}

/**
 * @param {ApiClient} apiClient
 * @param {string} restaurantId
 * @param {Schema.PreviewItem[]} previewItems
 * @returns {Promise<Schema.MergeCounts>}
 */
export function importMenu(apiClient, restaurantId, previewItems) {
	return apiClient.POST("/merchant/restaurants/{restaurant_id}/menu/import", {
		params: { path: { restaurant_id: restaurantId } },
		body: { items: previewItems.map(({ currentPriceCents, ...item }) => item) },
		timeoutMs: FILE_TRANSFER_TIMEOUT_MS,
	});
}

/**
 * @param {ApiClient} apiClient
 * @param {string} restaurantId
 * @param {string} sourceRestaurantId
 * @returns {Promise<Schema.MergeCounts>}
 */
export function copyMenu(apiClient, restaurantId, sourceRestaurantId) {
	return apiClient.POST("/merchant/restaurants/{restaurant_id}/menu/copy", {
		params: { path: { restaurant_id: restaurantId } },
		body: { sourceRestaurantId },
		timeoutMs: FILE_TRANSFER_TIMEOUT_MS,
	});
}
