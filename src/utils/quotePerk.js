import { describeInactiveCompany } from "./perkMessages";

/** @import * as Schema from "../services/api/schema" */

const UNAVAILABLE_MESSAGES = {
	company_inactive: ({ companyName }) => describeInactiveCompany(companyName),
	paused: ({ companyName }) => `${companyName} has paused your meal plan.`,
	not_today: () => "Your meal plan doesn't cover today.",
	not_here: () => "Your meal plan doesn't cover this restaurant.",
	used_up: () => "Your meal plan is used up for now.",
};

/**
 * Names the credit after the meal plan if that pays, and otherwise after the company.
 * @param {Schema.QuotePerk | null} [perk] An order has none.
 */
export function getPerkCreditLabel(perk) {
	if (!perk) {
		return "Company credit";
	}
	const { companyName, mealPlanName, bonusPercent, unavailableReason } = perk;
	const sourceName = mealPlanName && !unavailableReason ? mealPlanName : companyName;
	const label = /\bcredits?$/i.test(sourceName) ? sourceName : `${sourceName} credit`;
	return bonusPercent > 0 ? `${label} + ${bonusPercent}% bonus` : label;
}

/**
 * Returns why the meal plan pays nothing, or that the company pays everything, or else null.
 * @param {Schema.QuoteResponse} quote
 */
export function getPerkNotice({ perk, perkCreditCents, stampRewardCents, totalCents }) {
	if (!perk) {
		return null;
	}
	if (perk.unavailableReason) {
		const reason = UNAVAILABLE_MESSAGES[perk.unavailableReason](perk);
		return perkCreditCents > 0 ? `${reason} We're using your one-off credit instead.` : reason;
	}
	const isFullyCovered = perkCreditCents > 0 && stampRewardCents === 0 && totalCents === 0;
	return isFullyCovered ? `This one's on ${perk.companyName}. No card needed.` : null;
}
