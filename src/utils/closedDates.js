import moment from "moment";

import { addDays, countDays } from "./calendarDates";

const MAX_CLOSED_DATE_COUNT = 366;

/** Returns the sorted dates from `today` on. */
export function listUpcomingDates(dates, today) {
	return dates.filter((date) => date >= today).sort();
}

/** Groups sorted `dates` into inclusive `{from, to}` ranges of consecutive days. */
export function groupDatesIntoRanges(dates) {
	const ranges = [];
	for (const date of dates) {
		const lastRange = ranges.at(-1);
		if (lastRange && addDays(lastRange.to, 1) === date) {
			lastRange.to = date;
		} else {
			ranges.push({ from: date, to: date });
		}
	}
	return ranges;
}

/** Returns the reason why `range` can't be added to `dates`, if there is one. */
export function findClosureError(dates, range) {
	if (range.to < range.from) {
		return "Choose a last day on or after the first";
	}
	if (removeDateRange(dates, range).length + countDays(range) > MAX_CLOSED_DATE_COUNT) {
		return `You can plan up to ${MAX_CLOSED_DATE_COUNT} closed days`;
	}
	return undefined;
}

export function addDateRange(dates, range) {
	const addedDates = Array.from({ length: countDays(range) }, (_, index) =>
		addDays(range.from, index),
	);
	return [...removeDateRange(dates, range), ...addedDates].sort();
}

export function removeDateRange(dates, { from, to }) {
	return dates.filter((date) => date < from || date > to);
}

/** Keeps yesterday, because its closure also covers a shift that runs past midnight. */
export function removeExpiredDates(dates, today) {
	return listUpcomingDates(dates, addDays(today, -1));
}

/** Formats as "Jul 4", "Jul 4 – 6" or "Dec 24 – Jan 2, 2028". It omits the year of `today`. */
export function formatClosureDates({ from, to }, today) {
	const firstDay = moment.utc(from);
	const lastDay = moment.utc(to);
	const lastDayText = lastDay.format(lastDay.isSame(firstDay, "month") ? "D" : "MMM D");
	const rangeSuffix = from === to ? "" : ` – ${lastDayText}`;
	const yearSuffix = lastDay.isSame(moment.utc(today), "year") ? "" : `, ${lastDay.year()}`;
	return `${firstDay.format("MMM D")}${rangeSuffix}${yearSuffix}`;
}

/** Formats as "Tuesday" or "Fri – Sun · 3 days". */
export function formatClosureDays({ from, to }) {
	if (from === to) {
		return moment.utc(from).format("dddd");
	}
	const weekdays = [from, to].map((date) => moment.utc(date).format("ddd")).join(" – ");
	return `${weekdays} · ${countDays({ from, to })} days`;
}
