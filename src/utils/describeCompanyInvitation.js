import { describePlanSchedule } from "./mealPlanMessages";

/**
 * @param {import("../services/api/schema").ReceivedInvitation} invitation
 * @returns {import("../components/invitations/InvitationCard").InvitationContent}
 */
export function describeCompanyInvitation({ inviterName, mealPlan }, formatPrice) {
	return {
		tone: "perk",
		illustration: "bento-box",
		title: `Join ${inviterName}`,
		message:
			mealPlan && !mealPlan.isPaused
				? `${formatPrice(mealPlan.amountCents)} ${describePlanSchedule(mealPlan)}`
				: "Order with your colleagues, and get any credit the company gives you.",
		terms: [
			{
				icon: "eye-outline",
				title: "The company will see",
				text: "Your name and e-mail, and the date, restaurant and amount of what it pays for.",
			},
			{
				icon: "eye-off-outline",
				title: "It will never see",
				text: "Your dishes, cards or other orders.",
			},
		],
	};
}
