import { useEffect, useEffectEvent, useRef } from "react";

import { findMissingOrders } from "../utils/queueRemovals";

/** @import { QueueEntry } from "../services/api/schema" */

/**
 * Reports how each value of `entries` differs from the previous one.
 * @param {QueueEntry[] | undefined} entries
 * @param {object} handlers
 * @param {(entry: QueueEntry) => void} [handlers.onEntryAdd] Called for each new placed entry.
 * @param {(orders: import("../utils/queueRemovals").QueuedOrder[]) => void} [handlers.onOrdersMissing]
 */
export function useQueueChanges(entries, { onEntryAdd, onOrdersMissing }) {
	const previousEntriesRef = useRef(entries);

	const reportChanges = useEffectEvent((previousEntries) => {
		const previousIds = new Set(previousEntries.map(({ id }) => id));
		entries
			.filter(({ id, state }) => state === "placed" && !previousIds.has(id))
			.forEach((entry) => onEntryAdd?.(entry));

		const missingOrders = findMissingOrders(previousEntries, entries);
		if (missingOrders.length > 0) {
			onOrdersMissing?.(missingOrders);
		}
	});

	useEffect(() => {
		if (entries && previousEntriesRef.current) {
			reportChanges(previousEntriesRef.current);
		}
		previousEntriesRef.current = entries;
	}, [entries]);
}
