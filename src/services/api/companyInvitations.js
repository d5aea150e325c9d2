/** @import { ApiClient } from "./client" */
/** @import * as Schema from "./schema" */

/**
 * @param {ApiClient} apiClient
 * @param {string} companyId
 * @param {{q?: string, cursor?: string}} query
 * @returns {Promise<Schema.PageSentInvitation>}
 */
export function listSentInvitations(apiClient, companyId, query) {
	return apiClient.GET("/companies/{company_id}/invitations", {
		params: { path: { company_id: companyId }, query },
	});
}

/**
 * @param {ApiClient} apiClient
 * @param {string} companyId
 * @param {import("../adapters/fileService").PickedFile} pickedFile
 * @returns {Promise<Schema.RosterPreview>}
 */
export function previewRoster(apiClient, companyId, pickedFile) {
	return apiClient.uploadFile("POST", "/companies/{company_id}/roster-preview", {
		params: { path: { company_id: companyId } },
		pickedFile,
	});
}

/**
 * @param {ApiClient} apiClient
 * @param {string} companyId
 * @param {Schema.CompanyInvitationRequest} request
 * @returns {Promise<Schema.InvitationCounts>}
 */
export function invitePeople(apiClient, companyId, request) {
	return apiClient.POST("/companies/{company_id}/invitations", {
		params: { path: { company_id: companyId } },
		body: request,
	});
}

/**
 * @param {ApiClient} apiClient
 * @param {string} companyId
 * @param {string} invitationId
 */
export function resendInvitation(apiClient, companyId, invitationId) {
	return apiClient.POST("/companies/{company_id}/invitations/{invitation_id}/resend", {
		params: { path: { company_id: companyId, invitation_id: invitationId } },
	});
}

/**
 * @param {ApiClient} apiClient
 * @param {string} companyId
 * @param {string} invitationId
 */
export function withdrawInvitation(apiClient, companyId, invitationId) {
	return apiClient.DELETE("/companies/{company_id}/invitations/{invitation_id}", {
		params: { path: { company_id: companyId, invitation_id: invitationId } },
	});
}
