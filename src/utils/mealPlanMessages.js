import { formatPersonCount } from "./formatCount";

/** @param {import("../services/api/schema").MealPlanResponse} mealPlan */
export function describePlanRestaurants({ restaurantIds, restaurants }) {
	if (restaurantIds.length === 0) {
		return "Any restaurant";
	}
	if (restaurants.length === 0) {
		return "Its restaurants are no longer listed";
	}
	const names = restaurants.map(({ name }) => name);
	return names.length <= 2 ? names.join(" and ") : `${names[0]} and ${names.length - 1} more`;
}

/** Formats the factors of an estimate as "$15.00 × 23 days × 30 people". */
export function describeCostFactors(
	{ amountCents, period, periodsPerMonth, memberCount },
	formatPrice,
) {
	const periodLabel = period === "month" ? null : `${periodsPerMonth} ${period}s`;
	return [formatPrice(amountCents), periodLabel, formatPersonCount(memberCount)]
		.filter(Boolean)
		.join(" × ");
}

/**
 * Compares an estimate with its budget.
 * @returns {{tone: string, message: string, suggestedAmountCents?: number} | null} Null without a budget.
 */
export function describeBudgetFit(estimate, formatPrice) {
	const { amountCents, period, budgetCents, maxMonthlyCents, suggestedAmountCents } = estimate;
	if (suggestedAmountCents === null) {
		return null;
	}
	if (suggestedAmountCents === 0) {
		return { tone: "accent", message: "That budget is too small for this many people." };
	}
	if (suggestedAmountCents === amountCents) {
		return { tone: "success", message: "This plan fits your budget." };
	}
	const suggestion = `${formatPrice(suggestedAmountCents)} a ${period}`;
	if (maxMonthlyCents > budgetCents) {
		const message = `Up to ${formatPrice(maxMonthlyCents - budgetCents)} over budget. ${suggestion} would fit.`;
		return { tone: "accent", message, suggestedAmountCents };
	}
	return {
		tone: "success",
		message: `Your budget covers up to ${suggestion}.`,
		suggestedAmountCents,
	};
}
