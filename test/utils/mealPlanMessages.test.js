import { formatPrice } from "../../src/utils/formatPrice";
import {
	describeBudgetFit,
	describeCostFactors,
	describePlanPeople,
	describePlanRestaurants,
	describePlanSchedule,
	formatAllowedDays,
	getDeletePlanMessage,
} from "../../src/utils/mealPlanMessages";
import { buildCostEstimate } from "../factories/mealPlans";

const ESTIMATE = buildCostEstimate({ amountCents: 1500, period: "day", memberCount: 30 });
const formatDollars = (amountCents) => formatPrice(amountCents, "USD");

test.each([
	[[1, 2, 3, 4, 5, 6, 7], "every day"],
	[[1, 2, 3, 4, 5], "Monday to Friday"],
	[[1, 3, 5], "Mondays, Wednesdays and Fridays"],
	[[6, 7], "Saturdays and Sundays"],
	[[5], "Fridays"],
])("formatAllowedDays of %j is %s", (allowedDays, expected) => {
	expect(formatAllowedDays(allowedDays)).toBe(expected);
});

test.each([
	["day", [1, 2, 3, 4, 5], "a day, Monday to Friday"],
	["month", [1, 2, 3, 4, 5, 6, 7], "a month, to use every day"],
	["week", [], "a week"],
])("describePlanSchedule describes period=%s on %j as %j", (period, allowedDays, expected) => {
	expect(describePlanSchedule({ period, allowedDays })).toBe(expected);
});

test.each([
	[0, 0, "Nobody on it yet"],
	[1, 0, "1 person"],
	[0, 3, "3 people invited"],
	[30, 1200, "30 people and 1,200 invited"],
])(
	"describePlanPeople describes %i members and %i invited as %j",
	(memberCount, invitedCount, expected) => {
		expect(describePlanPeople({ memberCount, invitedCount })).toBe(expected);
	},
);

test.each([
	[[], "Any restaurant"],
	[["Forno"], "Forno"],
	[["Forno", "Tide"], "Forno and Tide"],
	[["Forno", "Soi Fog", "Tide"], "Forno and 2 more"],
])("describePlanRestaurants describes %j as %j", (names, expected) => {
	const restaurants = names.map((name) => ({ name }));

	expect(describePlanRestaurants({ restaurantIds: names, restaurants })).toBe(expected);
});

test("describePlanRestaurants distinguishes unlisted restaurants from no restriction", () => {
	expect(describePlanRestaurants({ restaurantIds: ["id"], restaurants: [] })).toBe(
		"Its restaurants are no longer listed",
	);
});

test.each([
	[{ memberCount: 1200 }, "$15.00 × 23 days × 1,200 people"],
	[{ period: "week", periodsPerMonth: 5 }, "$15.00 × 5 weeks × 30 people"],
	[{ period: "month", periodsPerMonth: 1, memberCount: 1 }, "$15.00 × 1 person"],
])("describeCostFactors describes %j as %j", (overrides, expected) => {
	expect(describeCostFactors({ ...ESTIMATE, ...overrides }, formatDollars)).toBe(expected);
});

test("describeBudgetFit returns null without a budget", () => {
	expect(describeBudgetFit(ESTIMATE, formatDollars)).toBeNull();
});

test.each([
	[690_000, 1000, "Up to $3,450.00 over budget."],
	[1_380_000, 2000, "Your budget covers up to $20.00 a day."],
])(
	"describeBudgetFit for budgetCents=%p suggests %p",
	(budgetCents, suggestedAmountCents, message) => {
		const estimate = { ...ESTIMATE, budgetCents, suggestedAmountCents };

		expect(describeBudgetFit(estimate, formatDollars)).toMatchObject({
			message,
			suggestedAmountCents,
		});
	},
);

test.each([
	[100, 0, { tone: "accent", message: "That budget is too small for this many people." }],
	[1_035_100, 1500, { tone: "success", message: "This plan fits your budget." }],
])(
	"describeBudgetFit for budgetCents=%p suggests no amount",
	(budgetCents, suggestedAmountCents, expected) => {
		expect(
			describeBudgetFit({ ...ESTIMATE, budgetCents, suggestedAmountCents }, formatDollars),
		).toEqual(expected);
	},
);

test.each([
	[0, 0, "Nobody is on it, and it hasn't paid for any orders."],
	[2, 1, "3 people will have no plan until you choose another."],
])(
	"getDeletePlanMessage with %i members and %i invited is %j",
	(memberCount, invitedCount, expected) => {
		expect(getDeletePlanMessage({ memberCount, invitedCount })).toBe(expected);
	},
);
