import { useEffect, useEffectEvent, useRef } from "react";

import { labelRunOrders } from "../utils/queueRuns";
import { QUEUE_POLL_INTERVAL_MS } from "./useMerchantQueue";

// After a longer gap, a missing entry may have been completed on another device.
const MAX_SNAPSHOT_GAP_MS = 2 * QUEUE_POLL_INTERVAL_MS;

/**
 * Reports the placed entries by which each result of `queueQuery` differs from the previous one.
 * @param {import("@tanstack/react-query").UseQueryResult} queueQuery
 * @param {object} handlers
 * @param {(entry: object) => void} [handlers.onAdd]
 * @param {(entry: object) => void} [handlers.onRemove]
 * @param {(previousEntry: object, runOrders: object[]) => void} [handlers.onRunOrdersRemove] Called
 *   with the placed orders that have left a run which is still queued.
 */
export function useQueueChanges(queueQuery, { onAdd, onRemove, onRunOrdersRemove }) {
	const { data: entries, dataUpdatedAt } = queueQuery;
	const previousSnapshotRef = useRef(null);

	const reportChanges = useEffectEvent((previous, current) => {
		findPlacedDifference(current.entries, previous.entries).forEach((entry) => onAdd?.(entry));
		if (current.dataUpdatedAt - previous.dataUpdatedAt <= MAX_SNAPSHOT_GAP_MS) {
			findPlacedDifference(previous.entries, current.entries).forEach((entry) => onRemove?.(entry));
		}
		for (const previousEntry of previous.entries) {
			const entry = current.entries.find(({ id }) => id === previousEntry.id);
			const removedOrders = entry
				? findPlacedDifference(labelRunOrders(previousEntry), entry.runOrders)
				: [];
			if (removedOrders.length > 0) {
				onRunOrdersRemove?.(previousEntry, removedOrders);
			}
		}
	});

	useEffect(() => {
		const snapshot = entries && { entries, dataUpdatedAt };
		if (snapshot && previousSnapshotRef.current) {
			reportChanges(previousSnapshotRef.current, snapshot);
		}
		previousSnapshotRef.current = snapshot;
	}, [entries, dataUpdatedAt]);
}

/** Returns the placed `targets` that `otherTargets` doesn't hold in any state. */
function findPlacedDifference(targets, otherTargets) {
	const otherIds = new Set(otherTargets.map(({ id }) => id));
	return targets.filter(({ id, state }) => state === "placed" && !otherIds.has(id));
}
