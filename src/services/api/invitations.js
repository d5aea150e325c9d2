/** @import { ApiClient } from "./client" */
/** @import * as Schema from "./schema" */

/**
 * @param {ApiClient} apiClient
 * @returns {Promise<Schema.ReceivedInvitation[]>}
 */
export async function listReceivedInvitations(apiClient) {
	const { items } = await apiClient.GET("/invitations");
	return items;
}

/**
 * @param {ApiClient} apiClient
 * @param {string} invitationId
 */
export function acceptInvitation(apiClient, invitationId) {
	return apiClient.POST("/invitations/{invitation_id}/accept", {
		params: { path: { invitation_id: invitationId } },
	});
}

/**
 * @param {ApiClient} apiClient
 * @param {string} invitationId
 */
export function declineInvitation(apiClient, invitationId) {
	return apiClient.POST("/invitations/{invitation_id}/decline", {
		params: { path: { invitation_id: invitationId } },
	});
}
