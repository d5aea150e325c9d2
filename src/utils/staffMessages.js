import { INVALID_EMAIL_MESSAGE } from "../constants/fieldRules";
import { getErrorMessage } from "./getErrorMessage";

export const STAFF_ROLES = [
	{
		isOwner: false,
		label: "Staff",
		permissions: "Take and pause orders, and mark dishes sold out.",
	},
	{
		isOwner: true,
		label: "Owner",
		permissions: "Take orders and manage the menu, sales, refunds and people.",
	},
];

const INVITE_ERROR_MESSAGES = {
	validation_failed: INVALID_EMAIL_MESSAGE,
	rate_limited: "You've sent a lot of invitations today. Try again tomorrow.",
};

/** @param {{isOwner: boolean}} membership A staff member or an invitation. */
export function getStaffRole({ isOwner }) {
	return STAFF_ROLES.find((role) => role.isOwner === isOwner);
}

export function describeStaffInviteError(error) {
	return INVITE_ERROR_MESSAGES[error.code] ?? getErrorMessage(error);
}

/**
 * @param {import("../services/api/schema").ReceivedInvitation} invitation
 * @returns {import("../components/invitations/InvitationCard").InvitationContent}
 */
export function describeStaffInvitation(invitation) {
	return {
		tone: "accent",
		illustration: "bellhop-bell",
		title: `Join ${invitation.inviterName} on Swingby`,
		message: `You're invited as ${invitation.isOwner ? "an owner" : "staff"}`,
		terms: [
			{ icon: "key-outline", title: "What you can do", text: getStaffRole(invitation).permissions },
			{
				icon: "eye-outline",
				title: "The owners will see",
				text: "Your name and e-mail, but nothing you order elsewhere.",
			},
		],
	};
}
