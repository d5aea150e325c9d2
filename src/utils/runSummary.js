/** @import { RunSummary } from "../services/api/schema" */

/** Badge props for each state of a run whose cutoff has passed or that was closed early. */
export const CLOSED_RUN_BADGES = {
	open: { tone: "accent", label: "Closing" },
	sent: { tone: "info", label: "Sent" },
	ready: { tone: "success", label: "Ready" },
	collected: { tone: "success", label: "Collected" },
	cancelled: { tone: "neutral", label: "Cancelled" },
};

/** @param {RunSummary} run */
export function isRunFinished({ state }) {
	return state === "collected" || state === "cancelled";
}

/** Returns whether the user leads `run` or has an order in it. */
export function isUserInvolved({ isRunner, hasOrdered }) {
	return isRunner || hasOrdered;
}

/** Returns whether the user collects `run`. Once the runner's account is deleted, any payer can. */
export function isUserCollector({ isRunner, runnerId, hasOrdered }) {
	return isRunner || (runnerId === null && hasOrdered);
}

export function getFirstName(displayName) {
	return displayName.trim().split(/\s+/)[0];
}

/**
 * Returns the runner's first name, or a substitute that starts a sentence if their account is deleted.
 * @param {RunSummary} run
 */
export function getRunnerName({ runnerName }) {
	return runnerName ? getFirstName(runnerName) : "A colleague";
}

/**
 * Formats `run` as "Maya is going to Kumo Noodle Bar".
 * @param {RunSummary} run
 */
export function formatRunTitle(run) {
	const { name } = run.restaurant;
	if (run.state === "cancelled") {
		return `${run.isRunner ? "Your" : `${getRunnerName(run)}'s`} run to ${name}`;
	}
	if (run.state === "collected") {
		return `${run.isRunner ? "You" : getRunnerName(run)} went to ${name}`;
	}
	return `${run.isRunner ? "You're" : `${getRunnerName(run)} is`} going to ${name}`;
}

/** @param {RunSummary} run */
export function formatJoinedCount({ state, joinedCount }) {
	if (state !== "open") {
		return `${joinedCount || "nobody"} joined`;
	}
	if (joinedCount === 0) {
		return "nobody yet";
	}
	return joinedCount === 1 ? "1 has joined" : `${joinedCount} have joined`;
}
