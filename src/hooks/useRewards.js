import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { useRef } from "react";

import { getRewards, listPointsEntries, redeemPoints } from "../services/api/rewards";
import { CURSOR_PAGINATION } from "../services/queryClient";
import { invalidateQueriesForEvent } from "./useLiveEvents";
import { useServices } from "./useServices";

export function useRewardsQuery() {
	const { apiClient } = useServices();
	return useQuery({
		queryKey: ["rewards"],
		queryFn: () => getRewards(apiClient),
		// Without the WebSocket, polling can report a collection that no event has announced.
		refetchOnMount: "always",
		meta: { invalidatedBy: [{ type: "rewards" }] },
	});
}

export function usePointsHistoryQuery() {
	const { apiClient } = useServices();
	return useInfiniteQuery({
		...CURSOR_PAGINATION,
		queryKey: ["rewards", "points"],
		queryFn: ({ pageParam }) => listPointsEntries(apiClient, { cursor: pageParam }),
		meta: { invalidatedBy: [{ type: "rewards" }] },
	});
}

/**
 * Variables: the restaurant's id. A failed request may have taken effect, so each restaurant keeps
 * its redemption id until a request succeeds.
 */
export function useRedeemPointsMutation() {
	const { apiClient } = useServices();
	const queryClient = useQueryClient();
	const redemptionIdsRef = useRef({});
	return useMutation({
		async mutationFn(restaurantId) {
			const redemptionIds = redemptionIdsRef.current;
			redemptionIds[restaurantId] ??= randomUUID();
			await redeemPoints(apiClient, { id: redemptionIds[restaurantId], restaurantId });
			delete redemptionIds[restaurantId];
		},
		onSettled() {
			invalidateQueriesForEvent(queryClient, { type: "rewards" });
		},
	});
}
