import { ERROR_MESSAGES } from "../../src/constants/errorMessages";
import { ApiError } from "../../src/services/api/ApiError";
import { describeRejection, describeTransitionError } from "../../src/utils/queueMessages";
import {
	buildPartlyAcceptedRunEntry,
	buildQueueEntry,
	buildRunQueueEntry,
} from "../factories/merchantQueue";

function buildConflictError(state) {
	return new ApiError({ code: "invalid_order_transition", details: { state } });
}

test.each([
	["placed", "cancelled", "The customer has just cancelled it. Don't make it."],
	["ready", "collected", "It has already been collected."],
	["accepted", "accepted", "It has been refunded."],
])(
	"describeTransitionError explains a %s order that the server has as %s",
	(state, serverState, expected) => {
		const entry = buildQueueEntry({ state });

		expect(describeTransitionError(entry, buildConflictError(serverState))).toBe(expected);
	},
);

test("describeTransitionError doesn't apply a failed capture to a run's accepted orders", () => {
	const error = new ApiError({ code: "capture_failed" });

	expect(describeTransitionError(buildPartlyAcceptedRunEntry(), error)).toBe(
		"A payment didn't go through.",
	);
});

test("describeTransitionError doesn't apply one order's state to its run", () => {
	expect(describeTransitionError(buildRunQueueEntry(), buildConflictError("cancelled"))).toBe(
		ERROR_MESSAGES.invalid_order_transition,
	);
});

test("describeRejection names only the placed orders of a partly accepted run", () => {
	expect(describeRejection(buildPartlyAcceptedRunEntry()).consequence).toMatch(
		/^Priya N. will see.*The accepted bags stay/,
	);
});
