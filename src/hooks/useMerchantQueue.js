import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";

import {
	acceptOrder,
	acceptRun,
	delayOrder,
	delayRun,
	getQueue,
	markOrderCollected,
	markOrderReady,
	markRunCollected,
	markRunReady,
	rejectOrder,
	rejectRun,
} from "../services/api/merchantQueue";
import { queueKeys } from "../services/queryKeys";
import { useServices } from "./useServices";

// An unanswered order is rejected, so the queue doesn't rely on the WebSocket alone.
const QUEUE_POLL_INTERVAL_MS = 30_000;
const RECOVERY_POLL_INTERVAL_MS = 3_000;

export function useQueueQuery(restaurantId) {
	const { apiClient } = useServices();
	return useQuery({
		queryKey: queueKeys.detail(restaurantId),
		queryFn: () => getQueue(apiClient, restaurantId),
		refetchInterval: ({ state }) =>
			state.data && state.error ? RECOVERY_POLL_INTERVAL_MS : QUEUE_POLL_INTERVAL_MS,
		meta: { invalidatedBy: [{ type: "queue", id: restaurantId }] },
	});
}

/** Variables: `{orderId, prepMinutes}` or `{runId, prepMinutes}`. */
export function useAcceptOrderMutation() {
	return useTransitionMutation("accept", acceptOrder, acceptRun);
}

/** Variables: `{orderId, reason}` or `{runId, reason}`. */
export function useRejectOrderMutation() {
	return useTransitionMutation("reject", rejectOrder, rejectRun);
}

/** Variables: `{orderId}` or `{runId}`. */
export function useMarkOrderReadyMutation() {
	return useTransitionMutation("ready", markOrderReady, markRunReady);
}

/** Variables: `{orderId}` or `{runId}`. */
export function useMarkOrderCollectedMutation() {
	return useTransitionMutation("collect", markOrderCollected, markRunCollected);
}

/** Variables: `orderId` or `runId`, with `minutes` and `expectedPromisedAt`. */
export function useDelayOrderMutation() {
	return useTransitionMutation("delay", delayOrder, delayRun);
}

/** Returns whether this device has a pending or successful `transitionName` of an order or a run. */
export function hasLocalTransition(queryClient, targetId, transitionName) {
	return queryClient
		.getMutationCache()
		.findAll({ mutationKey: queueKeys.transition(transitionName) })
		.some(
			({ state: { status, variables } }) =>
				(variables.runId ?? variables.orderId) === targetId && status !== "error",
		);
}

function useTransitionMutation(transitionName, sendOrderTransition, sendRunTransition) {
	const { apiClient } = useServices();
	const queryClient = useQueryClient();
	const invalidateQueue = () => queryClient.invalidateQueries({ queryKey: queueKeys.all });
	return useMutation({
		mutationKey: queueKeys.transition(transitionName),
		mutationFn(transition) {
			const sendTransition = transition.runId ? sendRunTransition : sendOrderTransition;
			return sendTransition(apiClient, transition);
		},
		// Returning the promise keeps the mutation pending until the queue shows the new state.
		onSuccess: invalidateQueue,
		onError() {
			invalidateQueue();
		},
	});
}
