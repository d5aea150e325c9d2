/** @import { ApiClient } from "./client" */
/** @import * as Schema from "./schema" */

/**
 * @param {ApiClient} apiClient
 * @returns {Promise<Schema.SavedPlaceResponse[]>}
 */
export async function listSavedPlaces(apiClient) {
	const { items } = await apiClient.GET("/account/places");
	return items;
}

/**
 * @param {ApiClient} apiClient
 * @param {Schema.PlaceKind} kind
 * @param {Schema.SavedPlaceRequest} place
 * @returns {Promise<Schema.SavedPlaceResponse>}
 */
export function savePlace(apiClient, kind, place) {
	return apiClient.PUT("/account/places/{kind}", { params: { path: { kind } }, body: place });
}

/**
 * @param {ApiClient} apiClient
 * @param {Schema.PlaceKind} kind
 */
export function deletePlace(apiClient, kind) {
	return apiClient.DELETE("/account/places/{kind}", { params: { path: { kind } } });
}

/**
 * @param {ApiClient} apiClient
 * @param {{q: string, lat?: number, lng?: number}} query
 * @returns {Promise<Schema.GeocodeResult[]>}
 */
export async function searchAddresses(apiClient, query) {
	const { items } = await apiClient.GET("/geocode", { params: { query } });
	return items;
}

/**
 * @param {ApiClient} apiClient
 * @param {{lat: number, lng: number}} position
 * @returns {Promise<Schema.GeocodeResult | undefined>}
 */
export async function findNearestAddress(apiClient, { lat, lng }) {
	const { items } = await apiClient.GET("/geocode/reverse", { params: { query: { lat, lng } } });
	return items[0];
}
