import { useQueryClient } from "@tanstack/react-query";
import { useEffect, useRef } from "react";

import { listRestaurantOrders } from "../services/api/orderHistory";
import { addRemovedOrders, clearRemovedOrders } from "../stores/useRemovedOrderStore";
import { getRemovalCause } from "../utils/queueRemovals";
import { hasLocalTransition } from "./useMerchantQueue";
import { useQueueChanges } from "./useQueueChanges";
import { useServices } from "./useServices";

// The largest page. It holds every order of a run, which share one pickup code.
const HISTORY_PAGE_SIZE = 100;

/**
 * Fills useRemovedOrderStore while mounted. The queue omits a removed order, so the cause is read
 * from the order history.
 * @param {string} restaurantId
 * @param {import("../services/api/schema").QueueEntry[] | undefined} entries
 * @param {(orders: import("../utils/queueRemovals").RemovedOrder[]) => void} onRemoval
 */
export function useQueueRemovals(restaurantId, entries, onRemoval) {
	const { apiClient } = useServices();
	const queryClient = useQueryClient();
	const isMountedRef = useRef(false);

	useEffect(() => {
		isMountedRef.current = true;
		return () => {
			isMountedRef.current = false;
			clearRemovedOrders();
		};
	}, []);

	function isLocallyRemoved({ id, state, entry }) {
		const transitionName = state === "placed" ? "reject" : "refund";
		return [id, entry.id].some((targetId) =>
			hasLocalTransition(queryClient, targetId, transitionName),
		);
	}

	async function reportRemovals(missingOrders) {
		const unexpectedOrders = missingOrders.filter((order) => !isLocallyRemoved(order));
		const removedOrders = await fetchRemovedOrders(apiClient, restaurantId, unexpectedOrders);
		if (removedOrders.length > 0 && isMountedRef.current) {
			addRemovedOrders(removedOrders);
			onRemoval(removedOrders);
		}
	}

	useQueueChanges(entries, { onOrdersMissing: reportRemovals });
}

/** Returns those `missingOrders` that have a removal cause. A failed request makes it "unknown". */
async function fetchRemovedOrders(apiClient, restaurantId, missingOrders) {
	const pickupCodes = [...new Set(missingOrders.map(({ entry }) => entry.pickupCode))];
	const results = await Promise.allSettled(
		pickupCodes.map((pickupCode) =>
			listRestaurantOrders(apiClient, restaurantId, { pickupCode, limit: HISTORY_PAGE_SIZE }),
		),
	);
	const historyOrders = results.flatMap((result) => result.value?.items ?? []);

	return missingOrders.flatMap((order) => {
		const cause = getRemovalCause(historyOrders.find(({ id }) => id === order.id));
		return cause ? [{ ...order, cause }] : [];
	});
}
