import { formatPickupTime, getSlotColumnIndex, groupSlotsByDay } from "../../src/utils/pickupSlots";
import { buildPickupSlot } from "../factories/checkout";

const TIME_ZONE = "America/Los_Angeles";
const NOW = "2027-03-05T22:00:00-08:00";
const BEFORE_MIDNIGHT = "2027-03-06T07:45:00Z";
const MIDNIGHT = "2027-03-06T08:00:00Z";

test.each([
	[BEFORE_MIDNIGHT, "11:45\u00A0pm"],
	[MIDNIGHT, "12:00\u00A0am tomorrow"],
])("formatPickupTime formats %s as %s", (instant, expected) => {
	expect(formatPickupTime(instant, TIME_ZONE, NOW)).toBe(expected);
});

test("groupSlotsByDay starts a group at the restaurant's midnight", () => {
	const slots = [BEFORE_MIDNIGHT, MIDNIGHT].map((pickupAt) => buildPickupSlot({ pickupAt }));

	expect(groupSlotsByDay(slots, TIME_ZONE, NOW)).toEqual([
		{ title: "Today · Friday", slots: [slots[0]] },
		{ title: "Tomorrow · Saturday", slots: [slots[1]] },
	]);
});

test.each([
	[BEFORE_MIDNIGHT, TIME_ZONE, 3],
	[MIDNIGHT, TIME_ZONE, 0],
	[MIDNIGHT, "Asia/Kolkata", 2],
])("getSlotColumnIndex puts %s in %s at index %i", (pickupAt, timeZone, expected) => {
	expect(getSlotColumnIndex(pickupAt, timeZone)).toBe(expected);
});
