import { formatShortName } from "./formatShortName";
import { getErrorMessage } from "./getErrorMessage";
import {
	formatRunOrderLabels,
	isPartlyAccepted,
	labelRunOrders,
	selectPlacedOrders,
} from "./queueRuns";

/** @import { QueueEntry } from "../services/api/schema" */
/** @import { LabeledRunOrder, TransitionTarget } from "./queueRuns" */

// The app's estimate of the server's time can be this far behind.
const CLOCK_TOLERANCE_MS = 5_000;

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

/**
 * Explains an `error` after which `target` is in another state. Returns null if a retry can succeed.
 * @param {TransitionTarget} target
 * @param {import("../services/api/ApiError").ApiError} error
 */
export function getConflictMessage(target, error) {
	if (error.code === "capture_failed") {
		// The error covers only the placed orders of a run; accepted ones must still be made.
		return target.runId
			? getCaptureFailureMessage(target, selectPlacedOrders(labelRunOrders(target)))
			: formatMessage(target, getErrorMessage(error));
	}
	if (error.code === "invalid_order_transition") {
		return formatMessage(target, describeRefusedTransition(target, error));
	}
	return null;
}

/**
 * Explains why the placed `entry` had left the queue at `nowMs`.
 * @param {QueueEntry} entry
 * @param {number} nowMs
 */
export function getRemovalMessage(entry, nowMs) {
	const cause = hasTimedOut(entry, nowMs)
		? "Nobody accepted it in time, so it was rejected."
		: "It has just been cancelled.";
	return formatMessage(entry, `${cause} Don't make it.`);
}

/**
 * Explains why `runOrders` had left the run `entry` at `nowMs`.
 * @param {QueueEntry} entry
 * @param {LabeledRunOrder[]} runOrders
 * @param {number} nowMs
 */
export function getRunOrderRemovalMessage(entry, runOrders, nowMs) {
	// The server rejects unanswered orders one at a time, so the others may be about to follow.
	if (hasTimedOut(entry, nowMs)) {
		return formatMessage(entry, formatInstruction(runOrders, "not accepted in time"));
	}
	return formatRunOrderMessage(entry, runOrders, "just cancelled");
}

/**
 * @param {QueueEntry} entry
 * @param {LabeledRunOrder[]} runOrders The orders of `entry` whose capture failed.
 */
export function getCaptureFailureMessage(entry, runOrders) {
	return formatRunOrderMessage(entry, runOrders, "payment didn't go through");
}

function describeRefusedTransition(target, error) {
	if (!target.runId) {
		return OUTCOMES_BY_STATE[error.details.state] ?? getErrorMessage(error);
	}
	// `error.details.state` describes one order of the run, which may differ from the others.
	return target.state === "placed"
		? "It has already moved on. Make only the bags that you see under Preparing."
		: "It has already moved on.";
}

function hasTimedOut({ autoRejectAt }, nowMs) {
	return nowMs + CLOCK_TOLERANCE_MS >= Date.parse(autoRejectAt);
}

function formatInstruction(runOrders, cause) {
	const noun = runOrders.length === 1 ? "bag" : "bags";
	return `Don't make the ${noun} for ${formatRunOrderLabels(runOrders)} (${cause}).`;
}

function formatRunOrderMessage(entry, runOrders, cause) {
	const instruction = formatInstruction(runOrders, cause);
	const hasOtherOrders = runOrders.length < entry.runOrders.length;
	return formatMessage(entry, hasOtherOrders ? `${instruction} The rest go ahead.` : instruction);
}

function formatMessage(target, outcome) {
	const name = formatTargetName(target);
	return `${name[0].toUpperCase()}${name.slice(1)}: ${outcome}`;
}
