import { foldText } from "./foldText";
import { formatCount } from "./formatCount";

/** @import { SpendGroup, SpendReport } from "../services/api/schema" */

/**
 * Formats `group` as "104 orders · $212.00 bonus".
 * @param {SpendGroup} group
 * @param {(amountCents: number) => string} formatPrice
 */
export function formatGroupSummary({ orderCount, bonusCents }, formatPrice) {
	// An order that a plan and a one-off credit both paid for counts only for the plan.
	const orderText = orderCount === 0 ? "Topped up plan orders" : formatCount(orderCount, "order");
	return bonusCents > 0 ? `${orderText} · ${formatPrice(bonusCents)}\u00A0bonus` : orderText;
}

/**
 * Formats the number of people who ordered as "26 of 30". It can exceed `memberCount`, because the
 * report includes former members.
 * @param {SpendReport} report
 * @param {number} memberCount
 */
export function formatParticipation({ people }, memberCount) {
	const counts = people.length > memberCount ? [people.length] : [people.length, memberCount];
	return counts.map((count) => count.toLocaleString("en-US")).join(" of ");
}

/**
 * Returns a function that finds the groups whose name and detail contain every word of a text.
 * @param {SpendGroup[]} groups
 * @returns {(text: string) => SpendGroup[]}
 */
export function createGroupSearch(groups) {
	// Folded once, because a report can have thousands of groups.
	const foldedTexts = groups.map(({ name, detail }) => foldText(`${name} ${detail}`));
	return (text) => {
		const words = foldText(text).split(/\s+/);
		return groups.filter((_, index) => words.every((word) => foldedTexts[index].includes(word)));
	};
}

/** @param {SpendGroup} group At most one group of a breakdown has no id. */
export function getGroupKey({ id }) {
	return id ?? "unassigned";
}
