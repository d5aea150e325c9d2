import { ApiError } from "../../src/services/api/ApiError";
import {
	describeRejection,
	getConflictMessage,
	getRemovalMessage,
	getRunOrderRemovalMessage,
} from "../../src/utils/queueMessages";
import {
	buildPartlyAcceptedRunEntry,
	buildQueueEntry,
	buildRunQueueEntry,
} from "../factories/merchantQueue";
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

test("getConflictMessage excludes a run's accepted orders from a failed capture", () => {
	const error = new ApiError({ code: "capture_failed" });

	expect(getConflictMessage(buildPartlyAcceptedRunEntry(), error)).toBe(
		"Run 1906: Don't make the bag for Priya N. (payment didn't go through). The rest go ahead.",
	);
});

test("getConflictMessage names every order of a run if all captures failed", () => {
	const error = new ApiError({ code: "capture_failed" });

	expect(getConflictMessage(buildRunQueueEntry(), error)).toBe(
		"Run 1906: Don't make the bags for Jon P., Maya O. and Priya N. (payment didn't go through).",
	);
});

test("getConflictMessage doesn't apply one order's state to its run", () => {
	const error = new ApiError({ code: "invalid_order_transition", details: { state: "cancelled" } });

	expect(getConflictMessage(buildRunQueueEntry(), error)).toMatch(
		/Make only the bags that you see/,
	);
});

test("getRunOrderRemovalMessage says nothing about the other orders after autoRejectAt", () => {
	const entry = buildRunQueueEntry({ autoRejectAt: buildTimestamp(0) });

	expect(getRunOrderRemovalMessage(entry, [{ label: "Jon P." }], Date.now())).toBe(
		"Run 1906: Don't make the bag for Jon P. (not accepted in time).",
	);
});

test("describeRejection names only the placed orders of a partly accepted run", () => {
	expect(describeRejection(buildPartlyAcceptedRunEntry()).consequence).toMatch(
		/^Priya N. will see.*The accepted bags stay/,
	);
});
