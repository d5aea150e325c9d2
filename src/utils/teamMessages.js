/** @import { TeamResponse } from "../services/api/schema" */

/** @param {TeamResponse} team A team of the user's. */
export function formatTeamSize({ memberCount }) {
	return memberCount === 1 ? "Just you so far" : `${memberCount} members`;
}

/**
 * Returns the consequence of leaving `team`.
 * @param {TeamResponse} team
 */
export function getLeaveTeamMessage({ memberCount, isOwner }) {
	if (memberCount === 1) {
		return "You're the only member, so the team will be deleted.";
	}
	const message = "You won't hear about its runs, and you'll need the code to join again.";
	return isOwner ? `${message} Whoever has been in the team longest becomes its owner.` : message;
}
