import { randomUUID } from "node:crypto";

import { buildOrderLine } from "./orders";
import { buildTimestamp } from "./time";

export function buildQueueEntry(overrides) {
	return {
		id: randomUUID(),
		state: "placed",
		pickupCode: "4827",
		customerName: "Sam Rivera",
		lines: [buildOrderLine()],
		pickupAt: null,
		dueAt: buildTimestamp(-1),
		autoRejectAt: buildTimestamp(9),
		promisedAt: buildTimestamp(11),
		acceptedAt: null,
		readyAt: null,
		collectedAt: null,
		refundedAt: null,
		rejectionReason: null,
		rejectionCause: null,
		runId: null,
		runOrders: [],
		...overrides,
	};
}

export function buildRunQueueEntry({
	customerNames = ["Jon Park", "Maya Okafor", "Priya Nair"],
	state = "placed",
	...overrides
} = {}) {
	const runId = randomUUID();
	return buildQueueEntry({
		id: runId,
		runId,
		state,
		pickupCode: "1906",
		customerName: "Maya Okafor",
		lines: [],
		runOrders: customerNames.map((customerName) => ({
			id: randomUUID(),
			state,
			customerName,
			lines: [buildOrderLine()],
		})),
		...overrides,
	});
}

/** Only the last order, Priya's, is still placed. */
export function buildPartlyAcceptedRunEntry() {
	const entry = buildRunQueueEntry();
	entry.runOrders[0].state = "accepted";
	entry.runOrders[1].state = "accepted";
	return entry;
}
