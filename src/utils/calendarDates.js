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
