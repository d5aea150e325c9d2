import moment from "moment";

import { CALENDAR_DATE_FORMAT, countDays } from "./calendarDates";

/** @import { CalendarDate } from "./calendarDates" */
/** @typedef {{from: CalendarDate, to: CalendarDate}} DateRange Both dates are inclusive. */

const MAX_DAY_COUNT = 366;

/**
 * Returns the calendar month or year that contains `date`.
 * @param {CalendarDate} date
 * @param {"month" | "year"} unit
 */
export function getCalendarRange(date, unit) {
	return createRange(moment.utc(date).startOf(unit), moment.utc(date).endOf(unit));
}

/** @returns {{label: string, range: DateRange}[]} */
export function listRangePresets(today) {
	const month = getCalendarRange(today, "month");
	const year = getCalendarRange(today, "year");
	return [
		{ label: "This month", range: month },
		{ label: "Last month", range: shiftRange(month, -1) },
		{ label: "Last 7 days", range: getTrailingRange(today, 7) },
		{ label: "Last 30 days", range: getTrailingRange(today, 30) },
		{ label: "This year", range: year },
		{ label: "Last year", range: shiftRange(year, -1) },
	];
}

/** @returns {{label: string, range: DateRange}[]} */
export function listRecentRanges(today) {
	return [
		{ label: "Today", range: getTrailingRange(today, 1) },
		{ label: "Last 7 days", range: getTrailingRange(today, 7) },
		{ label: "This month", range: getCalendarRange(today, "month") },
	];
}

/**
 * Returns the adjacent range of the same length, in months if `range` consists of whole months.
 * @param {DateRange} range
 * @param {-1 | 1} direction
 */
export function shiftRange(range, direction) {
	const start = moment.utc(range.from);
	const exclusiveEnd = moment.utc(range.to).add(1, "day");
	const unit = start.date() === 1 && exclusiveEnd.date() === 1 ? "months" : "days";
	const offset = direction * exclusiveEnd.diff(start, unit);
	return createRange(start.add(offset, unit), exclusiveEnd.add(offset, unit).subtract(1, "day"));
}

export function isSameRange(first, second) {
	return first.from === second.from && first.to === second.to;
}

/** Formats `range` as "2027", "March 2027", "Mar 8, 2027" or "Mar 8 – Apr 2, 2027". */
export function formatRange(range) {
	const start = moment.utc(range.from);
	const end = moment.utc(range.to);
	if (isSameRange(range, getCalendarRange(range.from, "year"))) {
		return start.format("YYYY");
	}
	if (isSameRange(range, getCalendarRange(range.from, "month"))) {
		return start.format("MMMM YYYY");
	}
	const startText = start.format(start.isSame(end, "year") ? "MMM D" : "MMM D, YYYY");
	const endText = end.format("MMM D, YYYY");
	return range.from === range.to ? endText : `${startText} – ${endText}`;
}

/** Returns the user's text if no report can cover `range`, and undefined otherwise. */
export function getRangeError({ from, to }) {
	if (to < from) {
		return "Choose an end date on or after the start";
	}
	return countDays({ from, to }) > MAX_DAY_COUNT ? "Choose a year or less" : undefined;
}

function getTrailingRange(lastDate, dayCount) {
	return createRange(moment.utc(lastDate).subtract(dayCount - 1, "days"), moment.utc(lastDate));
}

function createRange(start, end) {
	return { from: start.format(CALENDAR_DATE_FORMAT), to: end.format(CALENDAR_DATE_FORMAT) };
}
