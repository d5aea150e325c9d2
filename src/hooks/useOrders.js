import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from "@tanstack/react-query";

import { MAX_PAGE_SIZE } from "../constants/pagination";
import { cancelOrder, getOrder, listOrders } from "../services/api/orders";
import { CURSOR_PAGINATION } from "../services/queryClient";
import { orderKeys } from "../services/queryKeys";
import { usePollInterval } from "./usePollInterval";
import { useServices } from "./useServices";

export function useActiveOrdersQuery() {
	const { apiClient } = useServices();
	const pollInterval = usePollInterval();
	return useQuery({
		queryKey: orderKeys.list("active"),
		async queryFn() {
			const { items } = await listOrders(apiClient, { status: "active", limit: MAX_PAGE_SIZE });
			return items;
		},
		refetchInterval: ({ state }) => state.data?.length !== 0 && pollInterval,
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
	const queryClient = useQueryClient();
	const pollInterval = usePollInterval();
	return useQuery({
		queryKey: orderKeys.detail(orderId),
		queryFn: () => getOrder(apiClient, orderId),
		initialData: () => findCachedPastOrder(queryClient, orderId),
		// An entry that a mutation wrote receives no events until this hook has observed it.
		staleTime: 0,
		refetchInterval: ({ state }) => state.data?.isActive && pollInterval,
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

function findCachedPastOrder(queryClient, orderId) {
	const pages = queryClient.getQueryData(orderKeys.list("past"))?.pages ?? [];
	return pages.flatMap((page) => page.items).find((order) => order.id === orderId);
}
