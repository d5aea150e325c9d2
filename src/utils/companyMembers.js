import { formatPersonCount } from "./formatCount";
import { formatList } from "./formatList";

/**
 * @typedef {import("../services/api/schema").CompanyMemberResponse[] | null} SelectedMembers
 *   Null selects every member.
 */

const MAX_LISTED_NAME_COUNT = 3;

/** @param {SelectedMembers} members */
export function countSelectedMembers(members, company) {
	return members?.length ?? company.memberCount;
}

/** @param {SelectedMembers} members */
export function getSelectedUserIds(members) {
	return members?.map(({ userId }) => userId) ?? null;
}

/** Returns the name of a single member, or else the count. */
export function describeSelectedMembers(members, company) {
	return members?.length === 1
		? members[0].displayName
		: formatPersonCount(countSelectedMembers(members, company));
}

/**
 * Formats `names` as "A", "A, B and C" or "A, B, C and 4 more".
 * @param {string[]} names
 * @param {number} [totalCount] The length of the list that `names` is the start of.
 */
export function formatNameList(names, totalCount = names.length) {
	const listedNames = names.slice(0, MAX_LISTED_NAME_COUNT);
	const omittedCount = totalCount - listedNames.length;
	return formatList(omittedCount > 0 ? [...listedNames, `${omittedCount} more`] : listedNames);
}

/** Returns the ConfirmDialog content for inverting `member.isAdmin`. */
export function getAdminStatusDialog({ displayName, isAdmin }, isCurrentUser) {
	if (!isAdmin) {
		return {
			title: `Make ${displayName} an admin?`,
			message:
				"They'll be able to invite and remove people, change plans, give credit and see what the company spends.",
			confirmLabel: "Make admin",
		};
	}
	if (isCurrentUser) {
		return {
			title: "Stop being an admin?",
			message:
				"You'll lose the company portal straight away, and only another admin can bring you back. You keep your plan and credit.",
			confirmLabel: "Stop being an admin",
			isDestructive: true,
		};
	}
	return {
		title: `Remove ${displayName} as an admin?`,
		message: "They'll lose the company portal, and keep their plan and credit.",
		confirmLabel: "Remove as admin",
		isDestructive: true,
	};
}
