import { getDepartureMessage } from "../../src/utils/getDepartureMessage";

const ORIGIN = { label: "Work", walkingMinutes: 3 };
const ORDER = {
	promisedAt: "2027-03-01T12:24:00-05:00",
	restaurant: { timeZone: "America/New_York" },
};

test.each([
	["accepted", "12:12", "Leave Work at 12:21\u00A0pm to arrive as it's ready."],
	["accepted", "12:21", "Leave now. The walk from Work takes 3 min."],
	["accepted", "12:25", null],
	["placed", "12:12", "Leave Work around 12:21\u00A0pm to arrive as it's ready."],
	["placed", "12:22", "Wait until it's accepted before you leave."],
	["ready", "12:12", null],
])("getDepartureMessage for state=%s at %s returns %p", (state, time, expectedMessage) => {
	const now = Date.parse(`2027-03-01T${time}:00-05:00`);

	expect(getDepartureMessage({ ...ORDER, state }, ORIGIN, now)).toBe(expectedMessage);
});

test("getDepartureMessage returns null without an origin", () => {
	expect(getDepartureMessage({ ...ORDER, state: "accepted" }, null, 0)).toBeNull();
});
