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
