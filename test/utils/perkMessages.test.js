import { formatPrice } from "../../src/utils/formatPrice";
import {
	describeCreditBalance,
	describeIncentive,
	describePlanBalance,
	describePlanStatus,
	getTimeZoneNote,
} from "../../src/utils/perkMessages";
import { buildOwnMealPlan, buildPerks } from "../factories/perks";

// Saturday in UTC.
const FRIDAY_EVENING = Date.parse("2027-01-08T20:00:00-08:00");

const formatUsd = (amountCents) => formatPrice(amountCents, "USD");

test.each([
	[{ period: "day" }, 975, "left of $15.00 today"],
	[{ period: "month" }, 975, "left of $15.00 this month"],
	[{ period: "day", unavailableReason: "not_today" }, 1500, "on each of your plan's days"],
	[{ period: "week", unavailableReason: "not_today" }, 975, "left of $15.00 this week"],
])("describePlanBalance of %j is %i cents %s", (overrides, balanceCents, caption) => {
	expect(describePlanBalance(buildOwnMealPlan(overrides), formatUsd)).toEqual({
		balanceCents,
		caption,
	});
});

test.each([
	[{ period: "day" }, "01-09", "Resets at midnight."],
	[{ period: "week" }, "01-11", "Resets on Monday."],
	[{ period: "month" }, "02-01", "Resets on Feb 1."],
	[{ unavailableReason: "used_up" }, "01-09", "There's more on Monday."],
	[{ unavailableReason: "used_up", allowedDays: [5, 6] }, "01-09", "There's more tomorrow."],
	[{ unavailableReason: "not_today", allowedDays: [2, 4] }, "01-09", "It's back on Tuesday."],
	[
		{ unavailableReason: "not_today", period: "month", allowedDays: [2], remainingCents: 0 },
		"02-01",
		"It's back on Feb 2.",
	],
	[{ unavailableReason: "paused" }, "01-09", "Northwind has paused this plan"],
	[{ unavailableReason: "company_inactive" }, "01-09", "Northwind isn't active"],
])("describePlanStatus of %j resetting on %s contains %s", (overrides, resetDate, expected) => {
	const mealPlan = buildOwnMealPlan({ ...overrides, resetsAt: `2027-${resetDate}T00:00:00-08:00` });

	expect(describePlanStatus(buildPerks({ mealPlan }), FRIDAY_EVENING)).toContain(expected);
});

test.each([
	[2500, "$25.00 to spend"],
	[400, "$4.00 left of $25.00"],
])("describeCreditBalance with %i cents remaining is %s", (remainingCents, expected) => {
	expect(describeCreditBalance({ amountCents: 2500, remainingCents }, formatUsd)).toBe(expected);
});

test.each([
	[1170, "Worth $11.70\nUntil Jan\u00A031"],
	[0, "Until Jan\u00A031"],
])("describeIncentive with %i usable cents is %j", (usableCents, expected) => {
	expect(describeIncentive({ usableCents, endsAt: "2027-01-31" }, "2027-01-08", formatUsd)).toBe(
		expected,
	);
});

test("getTimeZoneNote is null in the device's zone", () => {
	const { timeZone } = Intl.DateTimeFormat().resolvedOptions();

	expect(getTimeZoneNote(timeZone, FRIDAY_EVENING)).toBeNull();
});

test("getTimeZoneNote names a zone with another offset", () => {
	expect(getTimeZoneNote("America/St_Johns", FRIDAY_EVENING)).toBe(
		"Your plan's days follow St Johns time.",
	);
});
