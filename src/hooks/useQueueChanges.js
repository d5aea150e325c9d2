import { useEffect, useEffectEvent, useRef } from "react";

import { QUEUE_POLL_INTERVAL_MS } from "./useMerchantQueue";

// After a longer gap, a missing entry may have been completed on another device.
const MAX_SNAPSHOT_GAP_MS = 2 * QUEUE_POLL_INTERVAL_MS;

/**
 * Reports the placed entries by which each result of `queueQuery` differs from the previous one.
 * @param {import("@tanstack/react-query").UseQueryResult} queueQuery
 * @param {{onAdd: (entry: object) => void, onRemove: (entry: object) => void}} handlers
 */
export function useQueueChanges(queueQuery, { onAdd, onRemove }) {
	const { data: entries, dataUpdatedAt } = queueQuery;
	const previousSnapshotRef = useRef(null);

	const reportChanges = useEffectEvent((previous, current) => {
		findPlacedDifference(current.entries, previous.entries).forEach((entry) => onAdd(entry));
		if (current.dataUpdatedAt - previous.dataUpdatedAt <= MAX_SNAPSHOT_GAP_MS) {
			findPlacedDifference(previous.entries, current.entries).forEach((entry) => onRemove(entry));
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

/** Returns the placed `entries` that `otherEntries` doesn't hold in any state. */
function findPlacedDifference(entries, otherEntries) {
	const otherIds = new Set(otherEntries.map(({ id }) => id));
	return entries.filter(({ id, state }) => state === "placed" && !otherIds.has(id));
}
