import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from "@tanstack/react-query";

import { cancelOrder, getOrder, listOrders } from "../services/api/orders";
import { CURSOR_PAGINATION } from "../services/queryClient";
import { useNetworkStore } from "../stores/useNetworkStore";
import { useServices } from "./useServices";

const POLL_INTERVAL_MS = 30_000;
const MAX_PAGE_SIZE = 100;

export const orderKeys = {
	all: ["orders"],
	lists: ["orders", "list"],
	list: (status) => [...orderKeys.lists, status],
	detail: (orderId) => ["orders", "detail", orderId],
};

// A foreground push reports only "ready", so the other states depend on the WebSocket.
function selectShouldPoll({ isPushRegistered, connectionState }) {
	return !isPushRegistered || connectionState !== "connected";
}

export function useActiveOrdersQuery() {
	const { apiClient } = useServices();
	const shouldPoll = useNetworkStore(selectShouldPoll);
	return useQuery({
		queryKey: orderKeys.list("active"),
		async queryFn() {
			const { items } = await listOrders(apiClient, { status: "active", limit: MAX_PAGE_SIZE });
			return items;
		},
		refetchInterval: ({ state }) => shouldPoll && state.data?.length !== 0 && POLL_INTERVAL_MS,
		meta: { invalidatedBy: [{ type: "order" }] },
	});
}

export function usePastOrdersQuery() {
	const { apiClient } = useServices();
	return useInfiniteQuery({
		...CURSOR_PAGINATION,
		queryKey: orderKeys.list("past"),
		queryFn: ({ pageParam }) => listOrders(apiClient, { status: "past", cursor: pageParam }),
		meta: { invalidatedBy: [{ type: "order" }] },
	});
}

export function useOrderQuery(orderId) {
	const { apiClient } = useServices();
	const shouldPoll = useNetworkStore(selectShouldPoll);
	return useQuery({
		queryKey: orderKeys.detail(orderId),
		queryFn: () => getOrder(apiClient, orderId),
		// An entry that a mutation wrote receives no events until this hook has observed it.
		staleTime: 0,
		refetchInterval: ({ state }) => shouldPoll && state.data?.isActive && POLL_INTERVAL_MS,
		meta: { invalidatedBy: [{ type: "order", id: orderId }] },
	});
}

/** Variables: the order's id. */
export function useCancelOrderMutation() {
	const { apiClient } = useServices();
	const queryClient = useQueryClient();
	return useMutation({
		mutationFn: (orderId) => cancelOrder(apiClient, orderId),
		onSuccess: (order) => queryClient.setQueryData(orderKeys.detail(order.id), order),
		// A refusal means that the order's state has changed, so it also refetches.
		onSettled() {
			queryClient.invalidateQueries({ queryKey: orderKeys.all });
		},
	});
}
