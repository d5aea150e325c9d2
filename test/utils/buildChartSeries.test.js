import moment from "moment";

import { buildChartSeries } from "../../src/utils/buildChartSeries";

/** Returns days of $1 each, from Friday, January 1, 2027. */
function buildDays(dayCount) {
	return Array.from({ length: dayCount }, (_, index) => ({
		date: moment.utc("2027-01-01").add(index, "days").format("YYYY-MM-DD"),
		totalCents: 100,
	}));
}

test.each([
	[31, "Daily", 31, "Fri, Jan 1"],
	[90, "Weekly", 14, "Jan 1 – Jan 3, 2027"],
	[365, "Monthly", 12, "January 2027"],
])(
	"buildChartSeries groups %i days as %s bars",
	(dayCount, expectedInterval, barCount, firstLabel) => {
		const { intervalLabel, bars } = buildChartSeries(buildDays(dayCount));

		expect(intervalLabel).toBe(expectedInterval);
		expect(bars).toHaveLength(barCount);
		expect(bars[0].label).toBe(firstLabel);
	},
);

test.each([1, 46, 366])("buildChartSeries preserves the total of %i days", (dayCount) => {
	const { bars } = buildChartSeries(buildDays(dayCount));

	expect(bars.reduce((sum, bar) => sum + bar.totalCents, 0)).toBe(dayCount * 100);
});
