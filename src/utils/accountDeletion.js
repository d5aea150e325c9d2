/** @import * as Schema from "../services/api/schema" */

const ROLE_WARNINGS = {
	staff: "If you're a restaurant's only owner, it will be taken off Swingby.",
	admin:
		"If you're your company's only admin, it will be suspended and everyone's credit will stop. Make someone else an admin first.",
};
const UNCOLLECTED_ORDER_WARNING =
	"You have an accepted order, which is still made and paid for. Collect it first, as you'll lose its pickup code.";

/**
 * Returns the user's text for what to settle before a deletion request.
 * @param {Schema.AccountResponse} account
 * @param {Schema.OrderResponse[]} activeOrders
 * @returns {string[]}
 */
export function listDeletionWarnings({ role }, activeOrders) {
	const hasAcceptedOrder = activeOrders.some(({ acceptedAt }) => acceptedAt !== null);
	return [hasAcceptedOrder && UNCOLLECTED_ORDER_WARNING, ROLE_WARNINGS[role]].filter(Boolean);
}

/**
 * Returns the consequences of a deletion request, in chronological stages.
 * @param {Schema.AccountResponse} account
 */
export function listDeletionStages({ company }) {
	return [
		{
			title: "Right away",
			icon: "log-out-outline",
			tone: "accent",
			consequences: [
				"You're signed out on every phone.",
				"Your open runs and any orders not yet accepted are cancelled. Nobody pays for them.",
			],
		},
		{
			title: "Within 30 days",
			icon: "trash-outline",
			tone: "danger",
			consequences: [
				"We delete your name, e-mail address, places, cards, favourites, order history, stamps, points and rewards.",
				"You leave your teams. One you own passes to whoever has been in it longest.",
				company && `You leave ${company.name} and lose any unspent credit.`,
			].filter(Boolean),
		},
		{
			title: "Afterwards",
			icon: "mail-outline",
			tone: "success",
			consequences: [
				"One last e-mail confirms it's done.",
				"Each order's items and total stay in the books, with no link to you.",
			],
		},
	];
}
