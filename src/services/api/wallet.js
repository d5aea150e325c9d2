/** @import { ApiClient } from "./client" */
/** @import * as Schema from "./schema" */

/**
 * @param {ApiClient} apiClient
 * @returns {Promise<Schema.PaymentMethodResponse[]>}
 */
export async function listPaymentMethods(apiClient) {
	const { items } = await apiClient.GET("/payment-methods");
	return items;
}

/**
 * @param {ApiClient} apiClient
 * @param {Schema.PaymentMethodCreate} paymentMethod
 * @returns {Promise<Schema.PaymentMethodResponse>}
 */
export function createPaymentMethod(apiClient, paymentMethod) {
	return apiClient.POST("/payment-methods", { body: paymentMethod });
}

/**
 * @param {ApiClient} apiClient
 * @param {string} paymentMethodId
 * @param {Schema.PaymentMethodUpdate} changes
 * @returns {Promise<Schema.PaymentMethodResponse>}
 */
export function updatePaymentMethod(apiClient, paymentMethodId, changes) {
	return apiClient.PATCH("/payment-methods/{payment_method_id}", {
		params: { path: { payment_method_id: paymentMethodId } },
		body: changes,
	});
}

/**
 * Also succeeds if the card is already deleted, as it is on a retry after a lost response.
 * @param {ApiClient} apiClient
 * @param {string} paymentMethodId
 */
export async function deletePaymentMethod(apiClient, paymentMethodId) {
	try {
		await apiClient.DELETE("/payment-methods/{payment_method_id}", {
			params: { path: { payment_method_id: paymentMethodId } },
		});
	} catch (error) {
		if (error.code !== "not_found") {
			throw error;
		}
	}
}
