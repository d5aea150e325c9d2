import moment from "moment";

/** @typedef {string | number | Date} Instant An ISO 8601 string, epoch milliseconds or a Date. */

export const MINUTE_MS = 60_000;

// The no-break space keeps "pm" on the line of its digits.
export const TIME_FORMAT = "h:mm\u00A0a";
const HOUR_FORMAT = "h\u00A0a";

// Constructing a formatter is slow on Hermes.
const formattersByTimeZone = new Map();

/**
 * Returns `instant` as a moment with the UTC offset that `timeZone` has at that instant.
 * @param {Instant} instant
 * @param {string} timeZone An IANA name.
 */
export function toZonedMoment(instant, timeZone) {
	const date = new Date(instant);
	const wallClock = moment.utc(getFormatter(timeZone).format(date), "M/D/YYYY h:mm:ss A");
	return moment(date).utcOffset(Math.round(wallClock.diff(date, "minutes", true)));
}

/** Formats `instant` as "12:24 pm" in `timeZone`, whatever the phone's zone. */
export function formatTime(instant, timeZone) {
	return toZonedMoment(instant, timeZone).format(TIME_FORMAT);
}

/** Formats an opening or closing instant as "9 pm" or "9:30 pm" in `timeZone`. */
export function formatShortTime(instant, timeZone) {
	return formatWithoutZeroMinutes(toZonedMoment(instant, timeZone));
}

/** Formats an opening-hours value such as "21:00" as "9 pm". "23:59" means midnight. */
export function formatTimeOfDay(timeOfDay) {
	return formatWithoutZeroMinutes(moment.utc(timeOfDay === "23:59" ? "00:00" : timeOfDay, "HH:mm"));
}

/** Formats the date of `instant` in `timeZone` as "Today", "Tomorrow", "Yesterday" or "Fri, Mar 12". */
export function formatDay(instant, timeZone, now) {
	const day = toZonedDate(instant, timeZone);
	const today = toZonedDate(now, timeZone);
	const dateFormat = day.isSame(today, "year") ? "ddd, MMM D" : "MMM D, YYYY";
	return day.calendar(today, {
		lastDay: "[Yesterday]",
		sameDay: "[Today]",
		nextDay: "[Tomorrow]",
		lastWeek: dateFormat,
		nextWeek: dateFormat,
		sameElse: dateFormat,
	});
}

/** Formats a remaining or elapsed duration as "7:42" or "1:07:42"; a negative one as "0:00". */
export function formatCountdown(durationMs) {
	const duration = moment.duration(Math.max(0, Math.ceil(durationMs / 1000)), "seconds");
	const clock = moment.utc(duration.asMilliseconds());
	const hours = Math.floor(duration.asHours());
	return hours > 0 ? `${hours}:${clock.format("mm:ss")}` : clock.format("m:ss");
}

function formatWithoutZeroMinutes(time) {
	return time.format(time.minutes() === 0 ? HOUR_FORMAT : TIME_FORMAT);
}

// Dates are compared in UTC, because two instants can have different offsets in one zone.
export function toZonedDate(instant, timeZone) {
	return toZonedMoment(instant, timeZone).utc(true).startOf("day");
}

function getFormatter(timeZone) {
	if (!formattersByTimeZone.has(timeZone)) {
		const formatter = new Intl.DateTimeFormat("en-US", {
			timeZone,
			year: "numeric",
			month: "numeric",
			day: "numeric",
			hour: "numeric",
			minute: "2-digit",
			second: "2-digit",
		});
		formattersByTimeZone.set(timeZone, formatter);
	}
	return formattersByTimeZone.get(timeZone);
}
