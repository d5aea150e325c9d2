import { formatNameList } from "./companyMembers";
import { formatPersonCount } from "./formatCount";
import { getErrorMessage } from "./getErrorMessage";
import { parseEmailList } from "./parseEmailList";

/** A react-hook-form validator. */
export function validateEmailList(text) {
	const { emails, invalidEntries } = parseEmailList(text);
	if (invalidEntries.length > 0) {
		return describeInvalidEntries(invalidEntries);
	}
	return emails.length > 0 || "Enter at least one e-mail address";
}

/** @param {string[]} emails The addresses of the failed request. */
export function describeInviteError(error, emails) {
	const invalidEntries = error.details.invalidIndexes?.map((index) => emails[index]);
	return invalidEntries
		? `${describeInvalidEntries(invalidEntries)}, so nobody was invited.`
		: getErrorMessage(error);
}

export function describeResendError(error) {
	return error.code === "rate_limited"
		? "You've resent this one a few times already. Try again tomorrow."
		: getErrorMessage(error);
}

/**
 * @param {import("../services/api/schema").InvitationCounts} counts
 * @param {string | null} [mealPlanId] The request's plan, which open invitations also take.
 * @returns {import("../stores/useToastStore").Toast}
 */
export function getInviteToast({ invitedCount, skippedCount }, mealPlanId) {
	const planNotice = mealPlanId ? " Any open invitation of theirs now has this plan." : "";
	const skippedMessage = `${formatPersonCount(skippedCount)} had already joined or been invited.${planNotice}`;
	if (invitedCount === 0) {
		return { tone: "info", title: "Nobody new to invite", message: skippedMessage };
	}
	return {
		tone: "success",
		title: `${formatPersonCount(invitedCount)} invited`,
		message: skippedCount > 0 ? skippedMessage : "They'll get an e-mail in a moment.",
	};
}

/** Returns the EmptyStateView content for a company that is not approved. */
export function describeUnapprovedCompany({ name, status }) {
	if (status === "pending") {
		return {
			illustration: "hourglass-not-done",
			title: `We're still reviewing ${name}`,
			message: "You can invite people as soon as it's approved. Meanwhile, set up a meal plan.",
		};
	}
	return {
		illustration: "locked",
		title: `${name} is suspended`,
		message: "You can invite people again once it's active.",
	};
}

function describeInvalidEntries(entries) {
	const entryList = formatNameList(entries.map((entry) => `“${entry}”`));
	return entries.length === 1
		? `${entryList} isn't an e-mail address`
		: `${entryList} aren't e-mail addresses`;
}
