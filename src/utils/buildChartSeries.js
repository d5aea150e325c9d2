import moment from "moment";

import { formatRange } from "./dateRanges";

/**
 * @typedef {{date: import("./calendarDates").CalendarDate, totalCents: number}} DailyTotal
 * @typedef {{label: string, axisLabel: string, totalCents: number}} ChartBar
 */

const INTERVALS = [
	{ maxDayCount: 45, unit: "day", label: "Daily", axisFormat: "MMM D" },
	{ maxDayCount: 186, unit: "isoWeek", label: "Weekly", axisFormat: "MMM D" },
	{ maxDayCount: Infinity, unit: "month", label: "Monthly", axisFormat: "MMM" },
];

/**
 * Sums `days` by day, week or month, so that the bars stay wide enough to read.
 * @param {DailyTotal[]} days Consecutive, in ascending order.
 * @returns {{intervalLabel: string, bars: ChartBar[]}}
 */
export function buildChartSeries(days) {
	const interval = INTERVALS.find(({ maxDayCount }) => days.length <= maxDayCount);
	const buckets = [];
	for (const { date, totalCents } of days) {
		const bucket = buckets.at(-1);
		if (bucket && moment.utc(date).isSame(moment.utc(bucket.from), interval.unit)) {
			bucket.to = date;
			bucket.totalCents += totalCents;
		} else {
			buckets.push({ from: date, to: date, totalCents });
		}
	}

	const bars = buckets.map(({ from, to, totalCents }) => ({
		label: from === to ? moment.utc(from).format("ddd, MMM D") : formatRange({ from, to }),
		axisLabel: moment.utc(from).format(interval.axisFormat),
		totalCents,
	}));
	return { intervalLabel: interval.label, bars };
}
