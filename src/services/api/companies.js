/** @import { ApiClient } from "./client" */
/** @import * as Schema from "./schema" */

/**
 * @param {ApiClient} apiClient
 * @param {Schema.CompanyCreate} company
 * @returns {Promise<Schema.CompanyResponse>}
 */
export function createCompany(apiClient, company) {
	return apiClient.POST("/companies", { body: company });
}

/**
 * @param {ApiClient} apiClient
 * @param {string} companyId
 * @returns {Promise<Schema.CompanyResponse>}
 */
export function getCompany(apiClient, companyId) {
	return apiClient.GET("/companies/{company_id}", { params: { path: { company_id: companyId } } });
}

/**
 * @param {ApiClient} apiClient
 * @param {string} companyId
 * @param {Schema.CompanyUpdate} changes
 * @returns {Promise<Schema.CompanyResponse>}
 */
export function updateCompany(apiClient, companyId, changes) {
	return apiClient.PATCH("/companies/{company_id}", {
		params: { path: { company_id: companyId } },
		body: changes,
	});
}
