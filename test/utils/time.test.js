import {
	formatCountdown,
	formatDay,
	formatShortTime,
	formatTime,
	formatTimeOfDay,
} from "../../src/utils/time";

test.each([
	["2027-01-09T20:24:00Z", "America/Los_Angeles", "12:24\u00A0pm"],
	["2027-01-09T20:24:59.900Z", "America/New_York", "3:24\u00A0pm"],
	["2027-01-09T05:05:00Z", "America/New_York", "12:05\u00A0am"],
	["2027-03-14T06:59:00Z", "America/New_York", "1:59\u00A0am"],
	["2027-03-14T07:00:00Z", "America/New_York", "3:00\u00A0am"],
	["2027-01-09T20:24:00Z", "Asia/Kathmandu", "2:09\u00A0am"],
])("formatTime formats %s in %s as %s", (instant, timeZone, expected) => {
	expect(formatTime(instant, timeZone)).toBe(expected);
});

test.each([
	["2027-01-10T02:00:00Z", "9\u00A0pm"],
	["2027-01-10T02:30:00Z", "9:30\u00A0pm"],
])("formatShortTime formats %s in New York as %s", (instant, expected) => {
	expect(formatShortTime(instant, "America/New_York")).toBe(expected);
});

test.each([
	["07:30", "7:30\u00A0am"],
	["12:00", "12\u00A0pm"],
	["23:59", "12\u00A0am"],
])("formatTimeOfDay formats %s as %s", (timeOfDay, expected) => {
	expect(formatTimeOfDay(timeOfDay)).toBe(expected);
});

test.each([
	["2027-03-15T03:30:00Z", "Today"],
	["2027-03-15T04:30:00Z", "Tomorrow"],
	["2027-03-14T04:30:00Z", "Yesterday"],
	["2027-03-12T17:00:00Z", "Fri, Mar 12"],
	["2026-12-31T17:00:00Z", "Dec 31, 2026"],
])("formatDay formats %s as %s on the day that New York's clocks change", (instant, expected) => {
	expect(formatDay(instant, "America/New_York", "2027-03-14T17:00:00Z")).toBe(expected);
});

test.each([
	[462_000, "7:42"],
	[1, "0:01"],
	[-5_000, "0:00"],
	[3_600_000, "1:00:00"],
])("formatCountdown formats %d ms as %s", (durationMs, expected) => {
	expect(formatCountdown(durationMs)).toBe(expected);
});
