import { randomUUID } from "node:crypto";

export function buildMealPlan(overrides) {
	return {
		id: randomUUID(),
		name: "Weekday lunch",
		amountCents: 1500,
		period: "day",
		allowedDays: [1, 2, 3, 4, 5],
		restaurantIds: [],
		restaurants: [],
		isPaused: false,
		memberCount: 30,
		invitedCount: 0,
		hasFundedOrder: false,
		maxMonthlyCents: 1_035_000,
		...overrides,
	};
}

export function buildCostEstimate(overrides) {
	return {
		periodsPerMonth: 23,
		maxMonthlyCents: 1_035_000,
		suggestedAmountCents: null,
		...overrides,
	};
}
