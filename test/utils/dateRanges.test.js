import {
	formatRange,
	getRangeError,
	listRangePresets,
	shiftRange,
} from "../../src/utils/dateRanges";

test.each([
	["a month into a leap February", "2028-03-01", "2028-03-31", -1, "2028-02-01", "2028-02-29"],
	["a month across a year", "2026-12-01", "2026-12-31", 1, "2027-01-01", "2027-01-31"],
	["a quarter", "2027-01-01", "2027-03-31", 1, "2027-04-01", "2027-06-30"],
	["a week across a clock change", "2027-03-15", "2027-03-21", -1, "2027-03-08", "2027-03-14"],
	["one day", "2027-03-01", "2027-03-01", -1, "2027-02-28", "2027-02-28"],
])("shiftRange moves %s", (_, from, to, direction, expectedFrom, expectedTo) => {
	expect(shiftRange({ from, to }, direction)).toEqual({ from: expectedFrom, to: expectedTo });
});

test.each([
	["2027-01-01", "2027-12-31", "2027"],
	["2027-02-01", "2027-02-28", "February 2027"],
	["2027-02-01", "2027-02-01", "Feb 1, 2027"],
	["2027-02-01", "2027-02-27", "Feb 1 – Feb 27, 2027"],
	["2026-12-11", "2027-01-09", "Dec 11, 2026 – Jan 9, 2027"],
])("formatRange formats %s to %s as %s", (from, to, expected) => {
	expect(formatRange({ from, to })).toBe(expected);
});

test.each([
	["2028-01-01", "2028-01-01", undefined],
	["2028-01-01", "2028-12-31", undefined],
	["2028-01-01", "2029-01-01", "Choose a year or less"],
	["2028-01-02", "2028-01-01", "Choose an end date on or after the start"],
])("getRangeError for %s to %s returns %s", (from, to, expected) => {
	expect(getRangeError({ from, to })).toBe(expected);
});

test.each([
	["Last month", "2026-12-01", "2026-12-31"],
	["Last 7 days", "2027-01-03", "2027-01-09"],
	["Last year", "2026-01-01", "2026-12-31"],
])("listRangePresets on January 9 defines %s as %s to %s", (label, from, to) => {
	expect(listRangePresets("2027-01-09")).toContainEqual({ label, range: { from, to } });
});
