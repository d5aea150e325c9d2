import { CARD_LABELS, formatCardName } from "./paymentMethods";
import { TIME_FORMAT, toZonedMoment } from "./time";

/**
 * Returns the labeled values below a receipt's total, with dates in the restaurant's zone.
 * @param {import("../services/api/schema").OrderResponse} order Must have `acceptedAt`.
 * @returns {{label: string, value: string}[]}
 */
export function listReceiptDetails({ id, acceptedAt, refundedAt, card, restaurant }) {
	const formatDateTime = (instant) =>
		toZonedMoment(instant, restaurant.timeZone).format(`MMM D, YYYY, ${TIME_FORMAT}`);
	const [idPrefix] = id.split("-");

	return [
		{ label: "Date", value: formatDateTime(acceptedAt) },
		card && { label: "Paid with", value: `${formatCardName(card)} · ${CARD_LABELS[card.label]}` },
		refundedAt && { label: "Refunded", value: formatDateTime(refundedAt) },
		{ label: "Order", value: idPrefix },
	].filter(Boolean);
}
