/** @import { ApiClient } from "./client" */
/** @import * as Schema from "./schema" */

/**
 * @param {ApiClient} apiClient
 * @param {Schema.paths["/runs"]["get"]["parameters"]["query"]} query
 * @returns {Promise<Schema.PageRunSummary>}
 */
export function listRuns(apiClient, query) {
	return apiClient.GET("/runs", { params: { query } });
}

/**
 * @param {ApiClient} apiClient
 * @param {string} runId
 * @returns {Promise<Schema.RunResponse>}
 */
export function getRun(apiClient, runId) {
	return apiClient.GET("/runs/{run_id}", { params: { path: { run_id: runId } } });
}

/**
 * @param {ApiClient} apiClient
 * @param {Schema.RunCreate} body
 * @returns {Promise<Schema.RunResponse>}
 */
export function startRun(apiClient, body) {
	return apiClient.POST("/runs", { body });
}

/**
 * @param {ApiClient} apiClient
 * @param {string} runId
 * @returns {Promise<Schema.RunResponse>}
 */
export function joinRun(apiClient, runId) {
	return apiClient.POST("/runs/{run_id}/join", { params: { path: { run_id: runId } } });
}

/**
 * @param {ApiClient} apiClient
 * @param {string} runId
 * @returns {Promise<Schema.RunResponse>}
 */
export function sendRun(apiClient, runId) {
	return apiClient.POST("/runs/{run_id}/send", { params: { path: { run_id: runId } } });
}

/**
 * @param {ApiClient} apiClient
 * @param {string} runId
 * @returns {Promise<Schema.RunResponse>}
 */
export function cancelRun(apiClient, runId) {
	return apiClient.POST("/runs/{run_id}/cancel", { params: { path: { run_id: runId } } });
}

/**
 * @param {ApiClient} apiClient
 * @param {{runId: string, amount: number}} gift
 * @returns {Promise<Schema.RunResponse>}
 */
export function givePoints(apiClient, { runId, amount }) {
	return apiClient.POST("/runs/{run_id}/points", {
		params: { path: { run_id: runId } },
		body: { amount },
	});
}
