import { randomUUID } from "node:crypto";

import { buildOrderLine } from "./orders";

export function buildOrderAmounts(overrides) {
	return {
		subtotalCents: 1450,
		taxCents: 145,
		perkCreditCents: 0,
		stampRewardCents: 0,
		totalCents: 1595,
		...overrides,
	};
}

/** An order that was collected at 12:15 pm on 5 January 2026, Pacific time. */
export function buildHistoryOrder(overrides) {
	return {
		id: randomUUID(),
		runId: null,
		state: "collected",
		pickupCode: "4827",
		customerName: "Maya Okafor",
		lines: [buildOrderLine()],
		amounts: buildOrderAmounts(),
		pickupAt: null,
		dueAt: "2026-01-05T20:00:00Z",
		acceptedAt: "2026-01-05T20:01:00Z",
		promisedAt: "2026-01-05T20:13:00Z",
		readyAt: "2026-01-05T20:12:00Z",
		collectedAt: "2026-01-05T20:15:00Z",
		refundedAt: null,
		rejectionCause: null,
		rejectionReason: null,
		...overrides,
	};
}
