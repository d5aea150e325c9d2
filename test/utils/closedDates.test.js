import {
	addDateRange,
	findClosureError,
	formatClosureDates,
	formatClosureDays,
	groupDatesIntoRanges,
} from "../../src/utils/closedDates";

test("addDateRange adds each date once, across a year boundary", () => {
	expect(addDateRange(["2027-12-31"], { from: "2027-12-30", to: "2028-01-01" })).toEqual([
		"2027-12-30",
		"2027-12-31",
		"2028-01-01",
	]);
});

test("groupDatesIntoRanges joins only consecutive dates", () => {
	expect(groupDatesIntoRanges(["2027-02-28", "2027-03-01", "2027-03-03"])).toEqual([
		{ from: "2027-02-28", to: "2027-03-01" },
		{ from: "2027-03-03", to: "2027-03-03" },
	]);
});

test.each([
	["2026-12-31", "Choose a last day on or after the first"],
	["2028-01-01", undefined],
	["2028-01-02", "You can plan up to 366 closed days"],
])("findClosureError for 2027-01-01 to %s returns %j", (to, expected) => {
	expect(findClosureError([], { from: "2027-01-01", to })).toBe(expected);
});

test.each([
	["2027-07-04", "2027-07-04", "Jul 4"],
	["2027-07-04", "2027-07-06", "Jul 4 – 6"],
	["2027-12-24", "2028-01-02", "Dec 24 – Jan 2, 2028"],
])("formatClosureDates in 2027 formats %s to %s as %p", (from, to, expected) => {
	expect(formatClosureDates({ from, to }, "2027-01-09")).toBe(expected);
});

test.each([
	["2027-12-24", "Friday"],
	["2027-12-26", "Fri – Sun · 3 days"],
])("formatClosureDays formats 2027-12-24 to %s as %p", (to, expected) => {
	expect(formatClosureDays({ from: "2027-12-24", to })).toBe(expected);
});
