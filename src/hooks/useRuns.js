import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from "@tanstack/react-query";

import { MAX_PAGE_SIZE } from "../constants/pagination";
import {
	cancelRun,
	getRun,
	givePoints,
	joinRun,
	listRuns,
	sendRun,
	startRun,
} from "../services/api/runs";
import { CURSOR_PAGINATION } from "../services/queryClient";
import { orderKeys, runKeys } from "../services/queryKeys";
import { generatePickupCode } from "../utils/generatePickupCode";
import { isRunFinished } from "../utils/runSummary";
import { invalidateQueriesForEvent } from "./useLiveEvents";
import { usePollInterval } from "./usePollInterval";
import { useServices } from "./useServices";

const LIST_EVENTS = [{ type: "run" }, { type: "team" }];

/** The query is idle without `runId`. */
export function useRunQuery(runId) {
	const { apiClient } = useServices();
	const pollInterval = usePollInterval();
	return useQuery({
		queryKey: runKeys.detail(runId),
		queryFn: () => getRun(apiClient, runId),
		enabled: Boolean(runId),
		// An entry that a mutation wrote receives no events until this hook has observed it.
		staleTime: 0,
		refetchInterval: ({ state }) => state.data && !isRunFinished(state.data) && pollInterval,
		meta: { invalidatedBy: [{ type: "run", id: runId }, { type: "team" }] },
	});
}

/** `data` is an array: the teams' open runs, and the unfinished runs that involve the user. */
export function useActiveRunsQuery() {
	const { apiClient } = useServices();
	const pollInterval = usePollInterval();
	return useQuery({
		queryKey: runKeys.active,
		async queryFn() {
			const { items } = await listRuns(apiClient, { status: "active", limit: MAX_PAGE_SIZE });
			return items;
		},
		refetchInterval: ({ state }) => state.data?.length !== 0 && pollInterval,
		meta: { invalidatedBy: LIST_EVENTS },
	});
}

export function useTeamRunsQuery(teamId) {
	const { apiClient } = useServices();
	const pollInterval = usePollInterval();
	return useInfiniteQuery({
		...CURSOR_PAGINATION,
		queryKey: runKeys.team(teamId),
		queryFn: ({ pageParam }) => listRuns(apiClient, { teamId, cursor: pageParam }),
		refetchInterval: pollInterval,
		meta: { invalidatedBy: LIST_EVENTS },
	});
}

/** Variables: `{teamId, restaurantId, cutoffMinutes, dropOffNote}`. */
export function useStartRunMutation() {
	return useRunMutation((apiClient, fields) =>
		startRun(apiClient, { ...fields, pickupCode: generatePickupCode() }),
	);
}

/** Variables: the run's id. */
export function useJoinRunMutation() {
	return useRunMutation(joinRun);
}

/** Variables: the run's id. */
export function useSendRunMutation() {
	return useRunMutation(sendRun);
}

/** Variables: the run's id. */
export function useCancelRunMutation() {
	return useRunMutation(cancelRun);
}

/** Variables: `{runId, amount}`. */
export function useGivePointsMutation() {
	const queryClient = useQueryClient();
	return useRunMutation(givePoints, () =>
		invalidateQueriesForEvent(queryClient, { type: "rewards" }),
	);
}

function useRunMutation(sendRequest, onSettled) {
	const { apiClient } = useServices();
	const queryClient = useQueryClient();
	return useMutation({
		mutationFn: (variables) => sendRequest(apiClient, variables),
		onSuccess: (run) => queryClient.setQueryData(runKeys.detail(run.id), run),
		// Closing a run changes its orders, and a refusal means that the run's state has changed.
		onSettled() {
			queryClient.invalidateQueries({ queryKey: orderKeys.all });
			onSettled?.();
		},
	});
}
