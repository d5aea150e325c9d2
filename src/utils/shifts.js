import moment from "moment";

/** @typedef {{open: string, close: string}} Shift Local times, as "HH:MM". */

const MINUTES_PER_DAY = 24 * 60;

export const DEFAULT_SHIFT = { open: "09:00", close: "17:00" };
export const ALL_DAY_SHIFT = { open: "00:00", close: "23:59" };

export function closesNextDay({ open, close }) {
	return close <= open;
}

/** Returns the shifts of the ISO weekday `day`, in order of opening. */
export function listDayShifts(hours, day) {
	return sortShifts(hours.filter((interval) => interval.day === day));
}

/** Returns `hours` with `shifts` on each of `days`. */
export function replaceDayShifts(hours, days, shifts) {
	return [
		...hours.filter(({ day }) => !days.includes(day)),
		...days.flatMap((day) => shifts.map(({ open, close }) => ({ day, open, close }))),
	].sort((first, second) => first.day - second.day);
}

/** Proposes a four-hour shift that opens an hour after `previousShift` closes. */
export function createNextShift(previousShift) {
	const addHours = (hourCount) =>
		moment.utc(previousShift.close, "HH:mm").add(hourCount, "hours").format("HH:mm");
	return { open: addHours(1), close: addHours(5) };
}

export function hasOverlappingShifts(shifts) {
	const sortedShifts = sortShifts(shifts);
	return sortedShifts
		.slice(1)
		.some((shift, index) => parseMinutes(shift.open) < getCloseMinutes(sortedShifts[index]));
}

function sortShifts(shifts) {
	return [...shifts].sort((first, second) => first.open.localeCompare(second.open));
}

function getCloseMinutes(shift) {
	return parseMinutes(shift.close) + (closesNextDay(shift) ? MINUTES_PER_DAY : 0);
}

function parseMinutes(time) {
	return moment.duration(time).asMinutes();
}
