/** @import { ApiClient } from "./client" */
/** @import * as Schema from "./schema" */

/**
 * @param {ApiClient} apiClient
 * @param {string} restaurantId
 * @returns {Promise<Schema.StaffResponse>}
 */
export function listStaff(apiClient, restaurantId) {
	return apiClient.GET("/merchant/restaurants/{restaurant_id}/staff", {
		params: { path: { restaurant_id: restaurantId } },
	});
}

/**
 * An address that is already invited has its invitation updated and sent again.
 * @param {ApiClient} apiClient
 * @param {string} restaurantId
 * @param {Schema.StaffInvitationRequest} request
 * @returns {Promise<Schema.StaffInvitation>}
 */
export function inviteStaffMember(apiClient, restaurantId, { email, isOwner }) {
	return apiClient.POST("/merchant/restaurants/{restaurant_id}/staff", {
		params: { path: { restaurant_id: restaurantId } },
		body: { email, isOwner },
	});
}

/**
 * @param {ApiClient} apiClient
 * @param {string} restaurantId
 * @param {string} userId
 */
export function removeStaffMember(apiClient, restaurantId, userId) {
	return apiClient.DELETE("/merchant/restaurants/{restaurant_id}/staff/{user_id}", {
		params: { path: { restaurant_id: restaurantId, user_id: userId } },
	});
}

/**
 * @param {ApiClient} apiClient
 * @param {string} restaurantId
 * @param {string} invitationId
 */
export function withdrawStaffInvitation(apiClient, restaurantId, invitationId) {
	return apiClient.DELETE(
		"/merchant/restaurants/{restaurant_id}/staff-invitations/{invitation_id}",
		{
			params: { path: { restaurant_id: restaurantId, invitation_id: invitationId } },
		},
	);
}
