import { formatShortName } from "./formatShortName";
import { getErrorMessage } from "./getErrorMessage";
import {
	formatRunOrderLabels,
	isPartlyAccepted,
	labelRunOrders,
	selectPlacedOrders,
} from "./queueRuns";

/** @import { TransitionTarget } from "./queueRuns" */

const OUTCOMES_BY_STATE = {
	cancelled: "The customer has just cancelled it. Don't make it.",
	rejected: "It has already been rejected. Don't make it.",
	accepted: "It has already been accepted. You'll find it under Preparing.",
	ready: "It has already been marked ready.",
	collected: "It has already been collected.",
};

/**
 * Formats `target` as "order 4827", "run 1906" or "the bag for Priya N.".
 * @param {TransitionTarget} target
 */
export function formatTargetName({ label, runId, pickupCode }) {
	if (label) {
		return `the bag for ${label}`;
	}
	return `${runId ? "run" : "order"} ${pickupCode}`;
}

/**
 * Returns the `{consequence, confirmLabel}` for confirming the rejection of `target`.
 * @param {TransitionTarget} target
 */
export function describeRejection(target) {
	const outcome = "will see your reason and won't be charged.";
	if (target.label) {
		return {
			consequence: `${target.label} ${outcome} The other bags stay.`,
			confirmLabel: "Reject bag",
		};
	}
	if (isPartlyAccepted(target)) {
		const labels = formatRunOrderLabels(selectPlacedOrders(labelRunOrders(target)));
		return {
			consequence: `${labels} ${outcome} The accepted bags stay.`,
			confirmLabel: "Reject the rest",
		};
	}
	if (target.runId) {
		return { consequence: `Everyone in this run ${outcome}`, confirmLabel: "Reject whole run" };
	}
	return {
		consequence: `${formatShortName(target.customerName)} ${outcome}`,
		confirmLabel: "Reject order",
	};
}

/** Returns true if `error` means that the order has changed, so that a retry can't succeed. */
export function isTransitionConflict(error) {
	return error.code === "invalid_order_transition";
}

/**
 * @param {TransitionTarget} target
 * @param {import("../services/api/ApiError").ApiError} error
 */
export function describeTransitionError(target, error) {
	if (target.runId) {
		// `error` describes some orders of the run, and the others may still have to be made.
		return error.code === "capture_failed"
			? "A payment didn't go through."
			: getErrorMessage(error);
	}
	if (!isTransitionConflict(error)) {
		return getErrorMessage(error);
	}
	// Only a refund blocks a transition without changing the state.
	if (error.details.state === target.state) {
		return "It has been refunded.";
	}
	return OUTCOMES_BY_STATE[error.details.state] ?? getErrorMessage(error);
}
