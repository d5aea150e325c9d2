/** @import { ApiClient } from "./client" */
/** @import * as Schema from "./schema" */

/**
 * @param {ApiClient} apiClient
 * @param {string} email
 */
export function requestSignInCode(apiClient, email) {
	return apiClient.POST("/auth/code", { body: { email } });
}

/**
 * @param {ApiClient} apiClient
 * @param {{email: string, code: string}} credentials
 * @returns {Promise<Schema.SignInResponse>}
 */
export function verifySignInCode(apiClient, { email, code }) {
	return apiClient.POST("/auth/verify", { body: { email, code } });
}

/** @param {ApiClient} apiClient */
export function signOut(apiClient) {
	return apiClient.POST("/auth/sign-out");
}
