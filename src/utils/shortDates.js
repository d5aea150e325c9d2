import moment from "moment";

/** @import { CalendarDate } from "./calendarDates" */

const NO_BREAK_SPACE = "\u00A0";

/**
 * Formats `date` as "Jan 30", or "Jan 30, 2028" outside the year of `today`, without a line break.
 * @param {CalendarDate} date
 * @param {CalendarDate} today
 */
export function formatShortDate(date, today) {
	const format = moment.utc(date).isSame(moment.utc(today), "year") ? "MMM D" : "MMM D, YYYY";
	return moment.utc(date).format(format).replaceAll(" ", NO_BREAK_SPACE);
}

/** Formats the last day of a credit or an incentive, to follow "until" or "by". */
export function formatLastDate(lastDate, today) {
	return lastDate === today ? "midnight" : formatShortDate(lastDate, today);
}
