import moment from "moment";

import { listDayShifts } from "./shifts";
import { formatTimeOfDay } from "./time";

const ISO_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

/**
 * Returns the seven days from Monday, each with its formatted intervals in order of opening.
 * @param {import("../services/api/schema").OpeningHours[]} hours
 * @returns {{day: number, name: string, intervals: string[]}[]}
 */
export function formatWeeklyHours(hours) {
	return ISO_WEEKDAYS.map((day) => ({
		day,
		name: moment.weekdays(day % 7),
		intervals: listDayShifts(hours, day).map(formatInterval),
	}));
}

function formatInterval({ open, close }) {
	const isAllDay = open === "00:00" && ["23:59", "00:00"].includes(close);
	return isAllDay ? "Open 24 hours" : `${formatTimeOfDay(open)} – ${formatTimeOfDay(close)}`;
}
