import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";

import {
	acceptOrder,
	getQueue,
	markOrderCollected,
	markOrderReady,
	rejectOrder,
} from "../services/api/merchantQueue";
import { useServices } from "./useServices";

// An unanswered order is rejected, so the queue doesn't rely on the WebSocket alone.
export const QUEUE_POLL_INTERVAL_MS = 30_000;

export const queueKeys = {
	all: ["queue"],
	detail: (restaurantId) => ["queue", restaurantId],
};

export function useQueueQuery(restaurantId) {
	const { apiClient } = useServices();
	return useQuery({
		queryKey: queueKeys.detail(restaurantId),
		queryFn: () => getQueue(apiClient, restaurantId),
		refetchInterval: QUEUE_POLL_INTERVAL_MS,
		meta: { invalidatedBy: [{ type: "queue", id: restaurantId }] },
	});
}

/** Variables: `{orderId, prepMinutes}`. */
export function useAcceptOrderMutation() {
	return useOrderTransitionMutation(acceptOrder);
}

/** Variables: `{orderId, reason}`. */
export function useRejectOrderMutation() {
	return useOrderTransitionMutation(rejectOrder);
}

/** Variables: `{orderId}`. */
export function useMarkOrderReadyMutation() {
	return useOrderTransitionMutation(markOrderReady);
}

/** Variables: `{orderId}`. */
export function useMarkOrderCollectedMutation() {
	return useOrderTransitionMutation(markOrderCollected);
}

/** Returns whether this device has a pending or successful transition of `orderId`. */
export function hasLocalTransition(queryClient, orderId) {
	return queryClient
		.getMutationCache()
		.findAll({ mutationKey: queueKeys.all })
		.some(({ state }) => state.variables.orderId === orderId && state.status !== "error");
}

function useOrderTransitionMutation(sendTransition) {
	const { apiClient } = useServices();
	const queryClient = useQueryClient();
	const invalidateQueue = () => queryClient.invalidateQueries({ queryKey: queueKeys.all });
	return useMutation({
		mutationKey: queueKeys.all,
		mutationFn: (transition) => sendTransition(apiClient, transition),
		// Returning the promise keeps the mutation pending until the queue shows the new state.
		onSuccess: invalidateQueue,
		onError() {
			invalidateQueue();
		},
	});
}
