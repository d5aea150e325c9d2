import { FILE_TRANSFER_TIMEOUT_MS } from "./sendRequest";

/** @import { DateRange } from "../../utils/dateRanges" */
/** @import { ApiClient } from "./client" */
/** @import * as Schema from "./schema" */

/**
 * @param {ApiClient} apiClient
 * @param {string} companyId
 * @param {DateRange} range
 * @returns {Promise<Schema.SpendReport>}
 */
export function getSpendReport(apiClient, companyId, range) {
	return apiClient.GET("/companies/{company_id}/spend", {
		params: { path: { company_id: companyId }, query: range },
	});
}

/**
 * Returns bytes, because decoding the response would drop the byte-order mark that Excel needs.
 * @param {ApiClient} apiClient
 * @param {string} companyId
 * @param {DateRange & {groupBy: Schema.SpendGrouping}} query
 * @returns {Promise<Uint8Array>}
 */
export async function downloadSpendCsv(apiClient, companyId, query) {
	const buffer = await apiClient.GET("/companies/{company_id}/spend.csv", {
		params: { path: { company_id: companyId }, query },
		parseAs: "arrayBuffer",
		timeoutMs: FILE_TRANSFER_TIMEOUT_MS,
	});
	return new Uint8Array(buffer);
}
