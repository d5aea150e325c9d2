import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { useRef } from "react";

import {
	createTeam,
	getTeam,
	joinTeam,
	listTeamMembers,
	listTeams,
	previewTeam,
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
	preview: (inviteCode) => ["teams", "preview", inviteCode],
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

/** The query is idle without `inviteCode`. */
export function useTeamPreviewQuery(inviteCode) {
	const { apiClient } = useServices();
	return useQuery({
		queryKey: teamKeys.preview(inviteCode),
		queryFn: () => previewTeam(apiClient, inviteCode),
		enabled: Boolean(inviteCode),
		// Each request counts against the hourly limit for joining, so none is repeated automatically.
		staleTime: "static",
		retry: false,
	});
}

/**
 * Variables: the team's name. A failed request may have taken effect, so each name keeps its team id
 * until a request succeeds.
 */
export function useCreateTeamMutation() {
	const { apiClient } = useServices();
	const teamIdsByNameRef = useRef(new Map());
	return useTeamMutation(async (name) => {
		const teamIdsByName = teamIdsByNameRef.current;
		const id = teamIdsByName.get(name) ?? randomUUID();
		teamIdsByName.set(name, id);
		const team = await createTeam(apiClient, { id, name, inviteCode: generateInviteCode() });
		teamIdsByName.delete(name);
		return team;
	});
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
