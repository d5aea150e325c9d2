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
		readyAt: null,
		rejectionCause: null,
		runId: null,
		runOrders: [],
		...overrides,
	};
}
