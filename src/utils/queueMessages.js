import { getErrorMessage } from "./getErrorMessage";

/** @import { QueueEntry } from "../services/api/schema" */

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
 * Explains an `error` after which `entry` is in another state. Returns null if a retry can succeed.
 * @param {QueueEntry} entry
 * @param {import("../services/api/ApiError").ApiError} error
 */
export function getConflictMessage(entry, error) {
	if (error.code === "capture_failed") {
		return formatMessage(entry, getErrorMessage(error));
	}
	if (error.code === "invalid_order_transition") {
		return formatMessage(entry, OUTCOMES_BY_STATE[error.details.state] ?? getErrorMessage(error));
	}
	return null;
}

/**
 * Explains why the placed `entry` had left the queue at `nowMs`.
 * @param {QueueEntry} entry
 * @param {number} nowMs
 */
export function getRemovalMessage(entry, nowMs) {
	const hasTimedOut = nowMs + CLOCK_TOLERANCE_MS >= Date.parse(entry.autoRejectAt);
	const cause = hasTimedOut
		? "Nobody accepted it in time, so it was rejected."
		: "It has just been cancelled.";
	return formatMessage(entry, `${cause} Don't make it.`);
}

function formatMessage({ pickupCode }, outcome) {
	return `Order ${pickupCode}: ${outcome}`;
}
