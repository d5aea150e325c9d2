import { ApiError } from "../../src/services/api/ApiError";
import { getConflictMessage, getRemovalMessage } from "../../src/utils/queueMessages";
import { buildQueueEntry } from "../factories/merchantQueue";
import { buildTimestamp } from "../factories/time";

test.each([
	["cancelled", "Order 4827: The customer has just cancelled it. Don't make it."],
	["collected", "Order 4827: It has already been collected."],
	["placed", "Order 4827: This order has already moved on."],
])("getConflictMessage explains a refused transition of a %s order", (state, expected) => {
	const error = new ApiError({ code: "invalid_order_transition", details: { state } });

	expect(getConflictMessage(buildQueueEntry(), error)).toBe(expected);
});

test("getConflictMessage returns null for a retryable error", () => {
	expect(getConflictMessage(buildQueueEntry(), new ApiError({ code: "timeout" }))).toBeNull();
});

test.each([
	["before", 1, /cancelled/],
	["at", 0, /Nobody accepted it in time/],
])("getRemovalMessage names the cause of a removal %s autoRejectAt", (_, minutes, expected) => {
	const entry = buildQueueEntry({ autoRejectAt: buildTimestamp(minutes) });

	expect(getRemovalMessage(entry, Date.now())).toMatch(expected);
});
