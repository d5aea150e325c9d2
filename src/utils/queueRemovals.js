import { formatTargetName } from "./queueMessages";
import { formatRunOrderLabels, labelRunOrders } from "./queueRuns";

/** @import { HistoryOrder, QueueEntry } from "../services/api/schema" */

/**
 * @typedef {{id: string, state: string, entry: QueueEntry, label?: string}} QueuedOrder Only an
 *   order of a run has a label.
 * @typedef {QueuedOrder & {cause: keyof typeof MESSAGES_BY_CAUSE}} RemovedOrder
 */

const MESSAGES_BY_CAUSE = {
	cancelled: "The customer cancelled.",
	refunded: "Refunded by an owner.",
	staff: "Rejected on another device.",
	timeout: "Nobody accepted it in time.",
	capture_failed: "The payment didn't go through.",
	unknown: "No longer in the queue. The history says why.",
};

/**
 * Returns the placed and accepted orders of `previousEntries` that `entries` no longer holds.
 * @param {QueueEntry[]} previousEntries
 * @param {QueueEntry[]} entries
 * @returns {QueuedOrder[]}
 */
export function findMissingOrders(previousEntries, entries) {
	const orderIds = new Set(entries.flatMap(listQueuedOrders).map(({ id }) => id));
	return previousEntries
		.flatMap(listQueuedOrders)
		.filter(({ id, state }) => state !== "ready" && !orderIds.has(id));
}

/**
 * Returns why an order must not be made, or null if it left the queue by collection or expiry.
 * @param {HistoryOrder} [historyOrder] Undefined if it couldn't be loaded.
 */
export function getRemovalCause(historyOrder) {
	if (!historyOrder) {
		return "unknown";
	}
	if (historyOrder.refundedAt) {
		return "refunded";
	}
	return historyOrder.state === "cancelled" ? "cancelled" : historyOrder.rejectionCause;
}

/**
 * Describes the last of `removedOrders`, together with those of the same run and cause.
 * @param {RemovedOrder[]} removedOrders Oldest first, and not empty.
 * @returns {{title: string, message: string, orders: RemovedOrder[]}}
 */
export function buildRemovalNotice(removedOrders) {
	const lastOrder = removedOrders.at(-1);
	const orders = removedOrders.filter(
		({ entry, cause }) => entry.id === lastOrder.entry.id && cause === lastOrder.cause,
	);
	const [{ entry, cause }] = orders;

	if (orders.length >= entry.runOrders.length) {
		const title = `Don't make ${formatTargetName(entry)}`;
		return { title, message: MESSAGES_BY_CAUSE[cause], orders };
	}
	return {
		title: `Don't make the ${orders.length === 1 ? "bag" : "bags"} for ${formatRunOrderLabels(orders)}`,
		message: `Run ${entry.pickupCode} · ${MESSAGES_BY_CAUSE[cause]}`,
		orders,
	};
}

function listQueuedOrders(entry) {
	const orders = entry.runId ? labelRunOrders(entry) : [entry];
	return orders.map(({ id, state, label }) => ({ id, state, label, entry }));
}
