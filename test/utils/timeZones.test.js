import { formatTimeZone } from "../../src/utils/timeZones";

test.each([
	["America/Los_Angeles", "Los Angeles time"],
	["America/Argentina/Buenos_Aires", "Buenos Aires time"],
	["Asia/Calcutta", "Kolkata time"],
	["UTC", "UTC time"],
])("formatTimeZone formats %s as %s", (timeZone, expected) => {
	expect(formatTimeZone(timeZone)).toBe(expected);
});
