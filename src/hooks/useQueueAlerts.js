import { useQueryClient } from "@tanstack/react-query";

import { useClockStore } from "../stores/useClockStore";
import { getRemovalMessage, getRunOrderRemovalMessage } from "../utils/queueMessages";
import { hasLocalTransition } from "./useMerchantQueue";
import { useQueueChanges } from "./useQueueChanges";

/**
 * Reports the changes to the queue that this device didn't make.
 * @param {import("@tanstack/react-query").UseQueryResult} queueQuery
 * @param {object} handlers
 * @param {(entry: object) => void} [handlers.onNewOrder]
 * @param {(targets: object[], message: string) => void} handlers.onRemoval
 */
export function useQueueAlerts(queueQuery, { onNewOrder, onRemoval }) {
	const queryClient = useQueryClient();
	const clockOffsetMs = useClockStore((state) => state.offsetMs);
	const updatedAtMs = queueQuery.dataUpdatedAt + clockOffsetMs;

	useQueueChanges(queueQuery, {
		onAdd: onNewOrder,
		onRemove(entry) {
			if (!hasLocalTransition(queryClient, entry.id)) {
				onRemoval([entry], getRemovalMessage(entry, updatedAtMs));
			}
		},
		onRunOrdersRemove(entry, runOrders) {
			// A local acceptance doesn't suppress this notice: its response may be lost or an error.
			const unexpectedOrders = runOrders.filter(
				(runOrder) =>
					!hasLocalTransition(queryClient, runOrder.id, "reject") &&
					!hasLocalTransition(queryClient, entry.id, "reject"),
			);
			if (unexpectedOrders.length > 0) {
				const message = getRunOrderRemovalMessage(entry, unexpectedOrders, updatedAtMs);
				onRemoval(unexpectedOrders, message);
			}
		},
	});
}
