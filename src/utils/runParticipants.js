import { formatLineTitle } from "./orderLines";
import { formatRunOrderCount } from "./queueRuns";
import { getFirstName } from "./runSummary";

/** @import { RunParticipantResponse, RunResponse } from "../services/api/schema" */

/**
 * @param {RunParticipantResponse} participant
 * @returns {"choosing" | "paid" | "cancelled" | "rejected" | "refunded"}
 */
export function getParticipantStatus({ orderState, isRefunded }) {
	if (isRefunded) {
		return "refunded";
	}
	if (orderState === "cancelled" || orderState === "rejected") {
		return orderState;
	}
	return orderState ? "paid" : "choosing";
}

export function filterByStatus(participants, status) {
	return participants.filter((participant) => getParticipantStatus(participant) === status);
}

/** @param {RunResponse} run */
export function listColleagues({ participants, runnerId }) {
	return participants.filter(({ userId }) => userId !== runnerId);
}

/** @param {RunResponse} run */
export function hasColleagueOrder(run) {
	return filterByStatus(listColleagues(run), "paid").length > 0;
}

/**
 * Returns the runner, the user, those still choosing and then the rest, so that a collapsed list
 * shows the rows that matter. A closed run omits colleagues who never ordered.
 * @param {RunResponse} run
 * @param {string} ownUserId
 */
export function listVisibleParticipants(run, ownUserId) {
	const runnerRows = run.participants.filter(({ userId }) => userId === run.runnerId);
	const colleagues = listColleagues(run).filter(
		({ orderState }) => orderState || run.state === "open",
	);
	const ownRows = colleagues.filter(({ userId }) => userId === ownUserId);
	return [
		...new Set([
			...runnerRows,
			...ownRows,
			...filterByStatus(colleagues, "choosing"),
			...colleagues,
		]),
	];
}

/** Formats the participants of `run` as "27 paid · 2 choosing". */
export function formatParticipantCounts(run) {
	const paidText = `${filterByStatus(run.participants, "paid").length} paid`;
	const choosingCount = filterByStatus(listColleagues(run), "choosing").length;
	return run.state === "open" && choosingCount > 0
		? `${paidText} · ${choosingCount} choosing`
		: paidText;
}

/** Formats each of `lines` as "1× Tonkotsu ramen (Large)", separated by newlines. */
export function formatParticipantLines(lines) {
	const formatOptions = ({ optionNames }) =>
		optionNames.length > 0 ? ` (${optionNames.join(", ")})` : "";
	return lines.map((line) => `${formatLineTitle(line)}${formatOptions(line)}`).join("\n");
}

/** Formats the number of orders to collect as "1 bag" or "3 bags". */
export function formatPaidOrderCount({ participants }) {
	return formatRunOrderCount(filterByStatus(participants, "paid"));
}

/**
 * Returns the ConfirmDialog content for sending `run` now, or null if nobody would be left out.
 * @param {RunResponse} run
 * @param {{hasUnpaidCart: boolean}} options Whether the runner's cart holds lines for `run`.
 */
export function getSendWarning(run, { hasUnpaidCart }) {
	const choosingText = formatChoosingColleagues(filterByStatus(listColleagues(run), "choosing"));

	if (!hasColleagueOrder(run)) {
		const consequence = run.hasOrdered
			? "Sending now ends the run. Your own order goes to the kitchen alone, and you earn no points."
			: "Sending now ends the run with nothing to collect.";
		return {
			title: "Nobody else has ordered",
			message: choosingText ? `${choosingText}. ${consequence}` : consequence,
			confirmLabel: run.hasOrdered ? "Send only my order" : "End the run",
		};
	}
	if (hasUnpaidCart) {
		const consequence = "If you send now, the order goes without it.";
		return {
			title: "Your own food is still in your cart",
			message: choosingText ? `${consequence} ${choosingText}, too.` : consequence,
			confirmLabel: "Send anyway",
		};
	}
	return (
		choosingText && {
			title: choosingText,
			message: "If you send now, the order goes without them.",
			confirmLabel: "Send anyway",
		}
	);
}

function formatChoosingColleagues(colleagues) {
	if (colleagues.length === 0) {
		return null;
	}
	return colleagues.length === 1
		? `${getFirstName(colleagues[0].displayName)} is still choosing`
		: `${colleagues.length} people are still choosing`;
}
