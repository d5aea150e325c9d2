import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from "@tanstack/react-query";

import {
	createTeam,
	getTeam,
	joinTeam,
	listTeamMembers,
	listTeams,
	removeTeamMember,
	rotateInviteCode,
} from "../services/api/teams";
import { CURSOR_PAGINATION } from "../services/queryClient";
import { generateInviteCode } from "../utils/inviteCodes";
import { invalidateQueriesForEvent } from "./useLiveEvents";
import { useServices } from "./useServices";

const teamKeys = {
	list: ["teams", "list"],
	detail: (teamId) => ["teams", "detail", teamId],
	members: (teamId) => [...teamKeys.detail(teamId), "members"],
};

export function useTeamsQuery() {
	const { apiClient } = useServices();
	return useQuery({
		queryKey: teamKeys.list,
		queryFn: () => listTeams(apiClient),
		meta: { invalidatedBy: [{ type: "team" }] },
	});
}

/** Fails with `not_found` once the user is no longer a member. */
export function useTeamQuery(teamId) {
	const { apiClient } = useServices();
	return useQuery({
		queryKey: teamKeys.detail(teamId),
		queryFn: () => getTeam(apiClient, teamId),
		meta: { invalidatedBy: [{ type: "team", id: teamId }] },
	});
}

export function useTeamMembersQuery(teamId) {
	const { apiClient } = useServices();
	return useInfiniteQuery({
		...CURSOR_PAGINATION,
		queryKey: teamKeys.members(teamId),
		queryFn: ({ pageParam }) => listTeamMembers(apiClient, teamId, pageParam),
		meta: { invalidatedBy: [{ type: "team", id: teamId }] },
	});
}

/** Variables: the team's name. */
export function useCreateTeamMutation() {
	const { apiClient } = useServices();
	return useTeamMutation((name) =>
		createTeam(apiClient, { name, inviteCode: generateInviteCode() }),
	);
}

/** Variables: the invite code. */
export function useJoinTeamMutation() {
	const { apiClient } = useServices();
	return useTeamMutation((inviteCode) => joinTeam(apiClient, inviteCode));
}

export function useRotateInviteCodeMutation(teamId) {
	const { apiClient } = useServices();
	return useTeamMutation(() => rotateInviteCode(apiClient, teamId, generateInviteCode()));
}

/** Variables: the member's user id. A user leaves the team by passing their own. */
export function useRemoveTeamMemberMutation(teamId) {
	const { apiClient } = useServices();
	const queryClient = useQueryClient();
	return useMutation({
		mutationFn: (userId) => removeTeamMember(apiClient, teamId, userId),
		onSuccess: () => invalidateTeam(queryClient, teamId),
	});
}

/** `mutationFn` resolves with the changed team. */
function useTeamMutation(mutationFn) {
	const queryClient = useQueryClient();
	return useMutation({
		mutationFn,
		onSuccess(team) {
			queryClient.setQueryData(teamKeys.detail(team.id), team);
			return invalidateTeam(queryClient, team.id);
		},
	});
}

// The server publishes the same event, but the WebSocket may be disconnected.
function invalidateTeam(queryClient, teamId) {
	return invalidateQueriesForEvent(queryClient, { type: "team", id: teamId });
}
