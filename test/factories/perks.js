import { randomUUID } from "node:crypto";

import { buildCompany, buildCompanySummary } from "./companies";
import { buildTimestamp } from "./time";

export function buildOwnMealPlan(overrides) {
	return {
		id: randomUUID(),
		name: "Weekday lunch",
		amountCents: 1500,
		period: "day",
		allowedDays: [1, 2, 3, 4, 5],
		restaurantIds: [],
		isPaused: false,
		restaurants: [],
		remainingCents: 975,
		resetsAt: buildTimestamp(60),
		unavailableReason: null,
		...overrides,
	};
}

export function buildOwnCredit(overrides) {
	return {
		id: randomUUID(),
		amountCents: 2500,
		remainingCents: 2500,
		message: "Thanks for the launch",
		expiresOn: "2040-03-01",
		createdAt: buildTimestamp(-60),
		...overrides,
	};
}

export function buildPerks(overrides) {
	return {
		company: buildCompanySummary(buildCompany()),
		remainingCents: 975,
		mealPlan: buildOwnMealPlan(),
		credits: [],
		incentives: [],
		...overrides,
	};
}

export function buildQuotePerk(overrides) {
	return {
		companyName: "Northwind",
		mealPlanName: "Weekday lunch",
		bonusPercent: 0,
		unavailableReason: null,
		...overrides,
	};
}

export function buildReceivedInvitation(overrides) {
	return {
		id: randomUUID(),
		companyId: randomUUID(),
		inviterName: "Northwind",
		restaurantId: null,
		isOwner: false,
		mealPlan: buildOwnMealPlan(),
		...overrides,
	};
}
