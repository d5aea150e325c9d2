import { getCalendarDate } from "./calendarDates";
import { formatList } from "./formatList";
import { formatTime, toZonedMoment } from "./time";

/** @import { HistoryOrder } from "../services/api/schema" */

const OUTCOMES_BY_STATE = {
	placed: { label: "New", tone: "accent" },
	accepted: { label: "Preparing", tone: "info" },
	ready: { label: "Ready", tone: "info" },
	collected: { label: "Collected", tone: "success" },
	cancelled: {
		label: "Cancelled",
		tone: "neutral",
		explanation: "It was cancelled before you accepted it. Nothing was charged.",
	},
};

/**
 * @param {HistoryOrder} order
 * @returns {{label: string, tone: import("../constants/theme").ToneName, explanation?: string}}
 */
export function getOrderOutcome({ state, refundedAt, rejectionCause, rejectionReason }) {
	if (refundedAt) {
		return {
			label: "Refunded",
			tone: "neutral",
			explanation: "It was refunded in full, and doesn't count as a sale.",
		};
	}
	switch (rejectionCause) {
		case "staff":
			return createRejectionOutcome("Rejected", `The reason given: “${rejectionReason}”.`);
		case "timeout":
			return createRejectionOutcome("Missed", "Nobody accepted it in time.");
		case "capture_failed":
			return createRejectionOutcome("Not paid", "The payment didn't go through.");
		default:
			return OUTCOMES_BY_STATE[state];
	}
}

/** @param {HistoryOrder} order */
export function getCustomerName({ customerName }) {
	return customerName ?? "Deleted account";
}

/** @param {HistoryOrder} order */
export function isSale({ acceptedAt, refundedAt }) {
	return acceptedAt !== null && refundedAt === null;
}

/** Returns the order's value to the restaurant; `totalCents` is only the card's part of it. */
export function getGrossCents({ subtotalCents, taxCents }) {
	return subtotalCents + taxCents;
}

/**
 * Lists the recorded times of `order`. A time on another date than `dueAt` includes its date.
 * @param {HistoryOrder} order
 * @param {string} timeZone
 * @returns {{label: string, text: string}[]}
 */
export function listOrderTimes(order, timeZone) {
	const dueDate = getCalendarDate(order.dueAt, timeZone);
	const instantsByLabel = {
		[order.pickupAt ? "Scheduled for" : "Came in"]: order.pickupAt ?? order.dueAt,
		Accepted: order.acceptedAt,
		Ready: order.readyAt,
		Collected: order.collectedAt,
		Refunded: order.refundedAt,
	};
	return Object.entries(instantsByLabel)
		.filter(([, instant]) => instant)
		.map(([label, instant]) => {
			const isOnDueDate = getCalendarDate(instant, timeZone) === dueDate;
			const datePrefix = isOnDueDate ? "" : toZonedMoment(instant, timeZone).format("MMM D, ");
			return { label, text: `${datePrefix}${formatTime(instant, timeZone)}` };
		});
}

/**
 * Describes where each part of the payment for `order` returns to.
 * @param {HistoryOrder} order
 * @param {(amountCents: number) => string} formatPrice
 */
export function describeRefund({ amounts, state }, formatPrice) {
	const { totalCents, perkCreditCents, stampRewardCents } = amounts;
	const returnedParts = [
		totalCents > 0 && `${formatPrice(totalCents)} on their card`,
		perkCreditCents > 0 && `${formatPrice(perkCreditCents)} of company credit`,
		stampRewardCents > 0 && `the reward that paid ${formatPrice(stampRewardCents)}`,
	].filter(Boolean);
	return [
		returnedParts.length > 0 && `The customer gets back ${formatList(returnedParts)}.`,
		state !== "collected" && "The order leaves your queue.",
		"You can't undo this.",
	]
		.filter(Boolean)
		.join(" ");
}

function createRejectionOutcome(label, cause) {
	return { label, tone: "danger", explanation: `${cause} Nothing was charged.` };
}
