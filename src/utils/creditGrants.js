import moment from "moment";

import { addDays } from "./calendarDates";
import { formatPersonCount } from "./formatCount";

const DEFAULT_VALIDITY_DAYS = 30;

export function getDefaultExpiryDate(today) {
	return addDays(today, DEFAULT_VALIDITY_DAYS);
}

export function formatExpiryDate(expiresOn) {
	return moment.utc(expiresOn).format("MMM D, YYYY");
}

/**
 * `grant` differs from `request` if an earlier request with the same id had taken effect.
 * @returns {import("../stores/useToastStore").Toast}
 */
export function getCreditToast(grant, request, formatPrice) {
	const title = `${formatPrice(grant.amountCents)} given to ${formatPersonCount(grant.recipientCount)}`;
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
