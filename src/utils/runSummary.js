import { formatDay } from "./time";

/** @import { RunSummary } from "../services/api/schema" */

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

/** Formats `run` as "Maya's run". */
export function formatRunName(run) {
	return run.isRunner ? "Your run" : `${getRunnerName(run)}'s run`;
}

/**
 * Formats an unfinished `run` as "Maya is going to Kumo Noodle Bar".
 * @param {RunSummary} run
 */
export function formatRunTitle(run) {
	const subject = run.isRunner ? "You're" : `${getRunnerName(run)} is`;
	return `${subject} going to ${run.restaurant.name}`;
}

/**
 * Formats `run` as "Maya's run · Yesterday".
 * @param {RunSummary} run
 * @param {number} now Epoch milliseconds.
 */
export function formatRunCaption(run, now) {
	return `${formatRunName(run)} · ${formatDay(run.createdAt, run.restaurant.timeZone, now)}`;
}

/** Formats `joinedCount` as "3 joined", with a non-breaking space. */
export function formatJoinedCount({ joinedCount }) {
	return `${joinedCount}\u00A0joined`;
}
