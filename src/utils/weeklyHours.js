import { WEEKDAYS } from "../constants/weekdays";
import { listDayShifts } from "./shifts";
import { formatTimeOfDay } from "./time";

/**
 * Returns the seven days from Monday, each with its formatted intervals in order of opening.
 * @param {import("../services/api/schema").OpeningHours[]} hours
 * @returns {{day: number, name: string, intervals: string[]}[]}
 */
export function formatWeeklyHours(hours) {
	return WEEKDAYS.map(({ day, name }) => ({
		day,
		name,
		intervals: listDayShifts(hours, day).map(formatInterval),
	}));
}

function formatInterval({ open, close }) {
	const isAllDay = open === "00:00" && ["23:59", "00:00"].includes(close);
	return isAllDay ? "Open 24 hours" : `${formatTimeOfDay(open)} – ${formatTimeOfDay(close)}`;
}
