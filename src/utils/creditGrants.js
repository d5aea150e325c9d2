import { addDays } from "./calendarDates";
import { formatNameList } from "./companyMembers";
import { formatPersonCount } from "./formatCount";

const DEFAULT_VALIDITY_DAYS = 30;

export function getDefaultExpiryDate(today) {
	return addDays(today, DEFAULT_VALIDITY_DAYS);
}

/**
 * Returns the words that follow a credit's amount, such as "each for Jon Keller and Maya Okafor".
 * @param {import("./companyMembers").SelectedMembers} members
 */
export function describeRecipients(members, company) {
	if (members === null) {
		return `for everyone at ${company.name}`;
	}
	const nameList = formatNameList(members.map(({ displayName }) => displayName));
	return members.length === 1 ? `for ${nameList}` : `each for ${nameList}`;
}

/** @param {import("../services/api/schema").CreditGrantResponse} grant */
export function describeGrantRecipients({ recipientNames, recipientCount }) {
	// `recipientNames` omits former members.
	return recipientNames.length > 0
		? formatNameList(recipientNames, recipientCount)
		: formatPersonCount(recipientCount);
}

/**
 * `grant` differs from `request` if an earlier request with the same id had taken effect.
 * @returns {import("../stores/useToastStore").Toast}
 */
export function getCreditToast(grant, request, formatPrice) {
	const recipients = formatPersonCount(grant.recipientCount);
	const title = `${formatPrice(grant.amountCents)} ${grant.recipientCount > 1 ? "each for" : "given to"} ${recipients}`;
	const matchesRequest = ["amountCents", "message", "expiresOn"].every(
		(key) => grant[key] === request[key],
	);
	return matchesRequest
		? { tone: "success", title, message: "They'll find it under Perks." }
		: {
				tone: "info",
				title,
				message: "Your earlier try had gone through, so your changes weren't applied.",
			};
}
