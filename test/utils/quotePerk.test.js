import { getPerkCreditLabel, getPerkNotice } from "../../src/utils/quotePerk";
import { buildQuote } from "../factories/orders";
import { buildQuotePerk } from "../factories/perks";

test.each([
	[{}, "Weekday lunch credit"],
	[{ bonusPercent: 20 }, "Weekday lunch credit + 20% bonus"],
	[{ mealPlanName: "Lunch Credit" }, "Lunch Credit"],
	[{ mealPlanName: null }, "Northwind credit"],
	[{ unavailableReason: "not_today" }, "Northwind credit"],
])("getPerkCreditLabel of %j is %s", (overrides, expected) => {
	expect(getPerkCreditLabel(buildQuotePerk(overrides))).toBe(expected);
});

test.each([
	["not_today", "Your meal plan doesn't cover today."],
	["not_here", "Your meal plan doesn't cover this restaurant."],
	["used_up", "Your meal plan is used up for now."],
	["paused", "Northwind has paused your meal plan."],
	["company_inactive", "Northwind isn't active on Swingby right now, so its credit can't be used."],
	[null, null],
])("getPerkNotice for the reason %s is %s", (unavailableReason, expected) => {
	expect(getPerkNotice(buildQuote({ perk: buildQuotePerk({ unavailableReason }) }))).toBe(expected);
});

test("getPerkNotice names one-off credit that pays instead of the plan", () => {
	const perk = buildQuotePerk({ unavailableReason: "used_up" });

	expect(getPerkNotice(buildQuote({ perk, perkCreditCents: 500 }))).toContain("one-off credit");
});

test("getPerkNotice is null if a stamp reward pays the remainder", () => {
	const amounts = { perkCreditCents: 1000, stampRewardCents: 575, totalCents: 0 };

	expect(getPerkNotice(buildQuote({ perk: buildQuotePerk(), ...amounts }))).toBeNull();
});
