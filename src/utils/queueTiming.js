import { formatCountdown, formatTime, MINUTE_MS } from "./time";

/** @import { QueueEntry } from "../services/api/schema" */

const AUTO_REJECT_WARNING_MS = 3 * MINUTE_MS;

/**
 * Returns those `entries` that are in `state`, earliest due first. From acceptance on, an entry is
 * due at its promised time.
 * @param {QueueEntry[]} entries
 * @param {"placed" | "accepted" | "ready"} state
 */
export function selectEntriesByState(entries, state) {
	const getDueTimeMs = (entry) => Date.parse(state === "placed" ? entry.dueAt : entry.promisedAt);
	return entries
		.filter((entry) => entry.state === state)
		.sort((first, second) => getDueTimeMs(first) - getDueTimeMs(second));
}

/**
 * Describes the deadline that applies to `entry` at `nowMs`.
 * @param {QueueEntry} entry
 * @param {string} timeZone
 * @param {number} nowMs
 * @returns {{label: string, tone: import("../constants/theme").ToneName}}
 */
export function getQueueTiming(entry, timeZone, nowMs) {
	switch (entry.state) {
		case "placed":
			return getPlacedTiming(entry, timeZone, nowMs);
		case "accepted":
			return getAcceptedTiming(entry, timeZone, nowMs);
		default:
			return { label: `Ready since ${formatTime(entry.readyAt, timeZone)}`, tone: "success" };
	}
}

function getPlacedTiming(entry, timeZone, nowMs) {
	const pickupLabel = entry.pickupAt ? `For ${formatTime(entry.pickupAt, timeZone)}` : "ASAP";
	const remainingMs = Date.parse(entry.autoRejectAt) - nowMs;

	if (isScheduledForLater(entry, nowMs)) {
		return { label: pickupLabel, tone: "accent" };
	}
	if (remainingMs <= AUTO_REJECT_WARNING_MS) {
		const warning = `${formatCountdown(remainingMs)} to accept`;
		return { label: entry.pickupAt ? `${pickupLabel} · ${warning}` : warning, tone: "danger" };
	}
	const elapsedMs = nowMs - Date.parse(entry.dueAt);
	return { label: `${pickupLabel} · waiting ${formatCountdown(elapsedMs)}`, tone: "accent" };
}

function getAcceptedTiming(entry, timeZone, nowMs) {
	const dueLabel = `Due ${formatTime(entry.promisedAt, timeZone)}`;
	const remainingMinutes = Math.ceil((Date.parse(entry.promisedAt) - nowMs) / MINUTE_MS);

	if (isScheduledForLater(entry, nowMs)) {
		return { label: `${dueLabel} · start ${formatTime(entry.dueAt, timeZone)}`, tone: "neutral" };
	}
	if (remainingMinutes < 0) {
		return { label: `${-remainingMinutes} min late`, tone: "danger" };
	}
	return { label: remainingMinutes === 0 ? "Due now" : dueLabel, tone: "info" };
}

/** Returns true if the entry has a pickup slot and is not yet due at `nowMs`. */
export function isScheduledForLater({ pickupAt, dueAt }, nowMs) {
	return pickupAt !== null && nowMs < Date.parse(dueAt);
}
