import { WEEKDAYS } from "../constants/weekdays";
import { formatPersonCount } from "./formatCount";
import { formatList } from "./formatList";

/** @import { MealPlanResponse } from "../services/api/schema" */

/**
 * @param {string | null} mealPlanId
 * @param {MealPlanResponse[]} [mealPlans] Undefined until loaded.
 */
export function getMealPlanName(mealPlanId, mealPlans) {
	if (mealPlanId === null) {
		return "No plan";
	}
	return mealPlans?.find(({ id }) => id === mealPlanId)?.name ?? "On a plan";
}

/** Formats ascending ISO weekdays as "every day", "Monday to Friday" or "Tuesdays and Fridays". */
export function formatAllowedDays(allowedDays) {
	if (allowedDays.length === WEEKDAYS.length) {
		return "every day";
	}
	const names = allowedDays.map((day) => WEEKDAYS[day - 1].name);
	const isRange = names.length > 2 && allowedDays.at(-1) - allowedDays[0] === names.length - 1;
	if (isRange) {
		return `${names[0]} to ${names.at(-1)}`;
	}
	return formatList(names.map((name) => `${name}s`));
}

/** Returns the words that follow a plan's amount, such as "a day, Monday to Friday". */
export function describePlanSchedule({ period, allowedDays }) {
	if (allowedDays.length === 0) {
		return `a ${period}`;
	}
	// "a month, every day" could be read as a daily amount.
	const separator = period === "day" ? "," : ", to use";
	return `a ${period}${separator} ${formatAllowedDays(allowedDays)}`;
}

/** @param {MealPlanResponse} mealPlan */
export function describePlanPeople({ memberCount, invitedCount }) {
	if (invitedCount === 0) {
		return memberCount === 0 ? "Nobody on it yet" : formatPersonCount(memberCount);
	}
	return memberCount === 0
		? `${formatPersonCount(invitedCount)} invited`
		: `${formatPersonCount(memberCount)} and ${invitedCount.toLocaleString("en-US")} invited`;
}

/** @param {MealPlanResponse} mealPlan */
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

/**
 * Returns the consequence of deleting `mealPlan`.
 * @param {MealPlanResponse} mealPlan
 */
export function getDeletePlanMessage({ memberCount, invitedCount }) {
	const personCount = memberCount + invitedCount;
	return personCount === 0
		? "Nobody is on it, and it hasn't paid for any orders."
		: `${formatPersonCount(personCount)} will have no plan until you choose another.`;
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
	if (maxMonthlyCents > budgetCents) {
		const message = `Up to ${formatPrice(maxMonthlyCents - budgetCents)} over budget.`;
		return { tone: "accent", message, suggestedAmountCents };
	}
	return {
		tone: "success",
		message: `Your budget covers up to ${formatPrice(suggestedAmountCents)} a ${period}.`,
		suggestedAmountCents,
	};
}
