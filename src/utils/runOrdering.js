import { getRunnerName, isUserCollector } from "./runSummary";
import { formatCountdown, formatTime } from "./time";

/** @import { CartRun } from "../stores/useCartStore" */

/**
 * Returns the user's text for the time that is left to order in a run.
 * @param {{state: import("../services/api/schema").RunState, cutoffAt: string}} run
 * @param {number} now Epoch milliseconds.
 */
export function getOrderingStatus({ state, cutoffAt }, now) {
	const remainingMs = Date.parse(cutoffAt) - now;
	if (state === "open" && remainingMs > 0) {
		return { isOpen: true, label: `${formatCountdown(remainingMs)}\u00A0left` };
	}
	return { isOpen: false, label: state === "cancelled" ? "Cancelled" : "Closed" };
}

/**
 * Returns the user's text for who collects the orders of `run`, and when.
 * @param {CartRun} run
 */
export function describeRunPickup({ isRunner, runnerName, cutoffAt }, { name, timeZone }) {
	const subject = isRunner ? "You collect" : `${getRunnerName({ runnerName })} collects`;
	return {
		title: `${subject} from ${name}`,
		subtitle: `Orders close at ${formatTime(cutoffAt, timeZone)}`,
	};
}

/**
 * Returns the toast text for the state of `run`, or null if the user needs no alert.
 * @param {import("../services/api/schema").RunSummary} run
 */
export function getRunAlert(run) {
	const { state, hasOrdered, runnerName, restaurant, dropOffNote } = run;
	if (isUserCollector(run)) {
		return state === "ready"
			? { title: "Your run is ready", message: "Tap for the pickup code and the list of bags." }
			: null;
	}
	const firstName = getRunnerName({ runnerName });
	if (hasOrdered && state === "ready") {
		return {
			title: "Your food is ready",
			message: `${firstName} will collect it from ${restaurant.name}.`,
		};
	}
	if (hasOrdered && state === "collected") {
		const dropOff = dropOffNote ? ` Drop-off: ${dropOffNote}` : "";
		return {
			title: "Your food is on its way",
			message: `${firstName} has collected it.${dropOff}`,
		};
	}
	return null;
}
