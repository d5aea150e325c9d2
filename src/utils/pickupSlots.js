import { formatDay, formatTime, toZonedMoment } from "./time";

export const SLOTS_PER_HOUR = 4;

/** Formats `instant` in `timeZone` as "12:30 pm", or past midnight as "12:15 am tomorrow". */
export function formatPickupTime(instant, timeZone, now) {
	const day = formatDay(instant, timeZone, now);
	const time = formatTime(instant, timeZone);
	if (day === "Today") {
		return time;
	}
	return day === "Tomorrow" ? `${time} tomorrow` : `${day}, ${time}`;
}

/**
 * Groups ascending `slots` by their date in `timeZone`.
 * @param {import("../services/api/schema").PickupSlot[]} slots
 * @returns {{title: string, slots: import("../services/api/schema").PickupSlot[]}[]}
 */
export function groupSlotsByDay(slots, timeZone, now) {
	const groups = [];
	for (const slot of slots) {
		const weekday = toZonedMoment(slot.pickupAt, timeZone).format("dddd");
		const title = `${formatDay(slot.pickupAt, timeZone, now)} · ${weekday}`;
		if (groups.at(-1)?.title !== title) {
			groups.push({ title, slots: [] });
		}
		groups.at(-1).slots.push(slot);
	}
	return groups;
}

/** Returns the index of the slot at `pickupAt` within its hour in `timeZone`. */
export function getSlotColumnIndex(pickupAt, timeZone) {
	return Math.floor((toZonedMoment(pickupAt, timeZone).minutes() * SLOTS_PER_HOUR) / 60);
}

/** Compares two pickup times as instants. Null, which means ASAP, equals only null. */
export function isSamePickupTime(first, second) {
	return first && second ? Date.parse(first) === Date.parse(second) : first === second;
}
