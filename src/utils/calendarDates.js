import moment from "moment";

import { toZonedMoment } from "./time";

/** @typedef {string} CalendarDate A date without a time or a zone, as "YYYY-MM-DD". */

export const CALENDAR_DATE_FORMAT = "YYYY-MM-DD";

/**
 * @param {import("./time").Instant} instant
 * @param {string} timeZone An IANA name.
 * @returns {CalendarDate}
 */
export function getCalendarDate(instant, timeZone) {
	return toZonedMoment(instant, timeZone).format(CALENDAR_DATE_FORMAT);
}

/** @returns {CalendarDate} */
export function addDays(date, dayCount) {
	return moment.utc(date).add(dayCount, "days").format(CALENDAR_DATE_FORMAT);
}

/** Counts the days from `from` to `to`, both inclusive. */
export function countDays({ from, to }) {
	return moment.utc(to).diff(moment.utc(from), "days") + 1;
}
