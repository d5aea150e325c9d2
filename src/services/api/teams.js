/** @import { ApiClient } from "./client" */
/** @import * as Schema from "./schema" */

/**
 * @param {ApiClient} apiClient
 * @returns {Promise<Schema.TeamResponse[]>}
 */
export async function listTeams(apiClient) {
	const { items } = await apiClient.GET("/teams");
	return items;
}

/**
 * @param {ApiClient} apiClient
 * @param {string} teamId
 * @returns {Promise<Schema.TeamResponse>}
 */
export function getTeam(apiClient, teamId) {
	return apiClient.GET("/teams/{team_id}", { params: { path: { team_id: teamId } } });
}

/**
 * @param {ApiClient} apiClient
 * @param {Schema.TeamCreate} team
 * @returns {Promise<Schema.TeamResponse>}
 */
export function createTeam(apiClient, team) {
	return apiClient.POST("/teams", { body: team });
}

/**
 * @param {ApiClient} apiClient
 * @param {string} inviteCode
 * @returns {Promise<Schema.TeamPreview>}
 */
export function previewTeam(apiClient, inviteCode) {
	return apiClient.POST("/teams/preview", { body: { inviteCode } });
}

/**
 * @param {ApiClient} apiClient
 * @param {string} inviteCode
 * @returns {Promise<Schema.TeamResponse>}
 */
export function joinTeam(apiClient, inviteCode) {
	return apiClient.POST("/teams/join", { body: { inviteCode } });
}

/**
 * @param {ApiClient} apiClient
 * @param {string} teamId
 * @param {string} proposedCode
 * @returns {Promise<Schema.TeamResponse>}
 */
export function rotateInviteCode(apiClient, teamId, proposedCode) {
	return apiClient.POST("/teams/{team_id}/invite-code", {
		params: { path: { team_id: teamId } },
		body: { inviteCode: proposedCode },
	});
}

/**
 * @param {ApiClient} apiClient
 * @param {string} teamId
 * @param {string} [cursor]
 * @returns {Promise<Schema.PageTeamMemberResponse>}
 */
export function listTeamMembers(apiClient, teamId, cursor) {
	return apiClient.GET("/teams/{team_id}/members", {
		params: { path: { team_id: teamId }, query: { cursor } },
	});
}

/**
 * @param {ApiClient} apiClient
 * @param {string} teamId
 * @param {string} userId
 * @returns {Promise<void>}
 */
export function removeTeamMember(apiClient, teamId, userId) {
	return apiClient.DELETE("/teams/{team_id}/members/{user_id}", {
		params: { path: { team_id: teamId, user_id: userId } },
	});
}
