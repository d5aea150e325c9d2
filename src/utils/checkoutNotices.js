import { getErrorMessage } from "./getErrorMessage";
import { formatCardName } from "./paymentMethods";
import { isSamePickupTime } from "./pickupSlots";
import { formatTime } from "./time";

/**
 * @typedef {object} CheckoutNotice
 * @property {string} message
 * @property {"retry" | "chooseTime" | "edit" | "remove" | "detachRun"} [action] What resolves the notice.
 */

export const NOTICE_ACTION_LABELS = {
	retry: "Try again",
	chooseTime: "Change time",
	edit: "Edit",
	remove: "Remove",
	detachRun: "Order on my own",
};

const RUN_ERROR_CODES = ["run_closed", "run_full", "already_ordered"];

const UNAVAILABLE_RESTAURANT_EXPLANATIONS = {
	paused: "The kitchen has paused new orders, so try again later.",
	closed_today: "It's closed for the day.",
	closed: "It's outside its opening hours.",
	closing_soon: "It's about to close.",
};

const UNAVAILABLE_LINE_NOTICE = { message: "No longer available", action: "remove" };
const LINE_NOTICES_BY_REASON = {
	removed: { message: "No longer on the menu", action: "remove" },
	sold_out: { message: "Sold out", action: "remove" },
	outside_time_window: { message: "Not served at your pickup time", action: "chooseTime" },
	option_sold_out: { message: "One of your choices is sold out", action: "edit" },
	options_changed: { message: "The choices for this dish have changed", action: "edit" },
};

/** @returns {CheckoutNotice | null} The notice for the cart line at `lineIndex`. */
export function getLineNotice(quoteError, lineIndex, isInRun) {
	const refusedLine = quoteError?.details?.lines?.find(({ index }) => index === lineIndex);
	if (!refusedLine) {
		return null;
	}
	const notice = LINE_NOTICES_BY_REASON[refusedLine.reason] ?? UNAVAILABLE_LINE_NOTICE;
	return isInRun && notice.action === "chooseTime"
		? { message: "Not served at the time of this run", action: "remove" }
		: notice;
}

/** @returns {CheckoutNotice | null} The notice if `error` means that the cart's run refuses it. */
export function getRunNotice(error) {
	if (RUN_ERROR_CODES.includes(error?.code)) {
		return { message: getErrorMessage(error), action: "detachRun" };
	}
	// The user has left the run's team, or was removed from it.
	if (error?.code === "not_found") {
		return { message: "You can no longer order in this run.", action: "detachRun" };
	}
	return null;
}

/** @returns {CheckoutNotice} The notice for a failed quote of a cart with `pickupAt`. */
export function getQuoteNotice(error, pickupAt) {
	if (error.details?.lines) {
		return { message: getErrorMessage({ code: "item_unavailable" }) };
	}
	if (error.code === "slot_unavailable") {
		return pickupAt
			? { message: getRefusalMessage(error), action: "chooseTime" }
			: { message: "The kitchen is fully booked for now.", action: "retry" };
	}
	// The only other limits that a cart can exceed are its line count and its subtotal.
	if (error.status === 422) {
		return { message: getErrorMessage({ code: "order_too_large" }) };
	}
	return { message: getRefusalMessage(error), action: "retry" };
}

/**
 * @param {import("../hooks/useCheckoutPayment").CheckoutPayment} payment
 * @param {(amountCents: number) => string} formatPrice
 * @returns {CheckoutNotice | null}
 */
export function getPaymentNotice({ error, expectedTotalCents, isUnconfirmed }, formatPrice) {
	if (error?.code === "total_changed") {
		const oldTotal = formatPrice(expectedTotalCents);
		const newTotal = formatPrice(error.details.totalCents);
		return {
			message: `The total has changed from ${oldTotal} to ${newTotal}. You haven't been charged.`,
		};
	}
	if (error?.status >= 400 && error.status < 500) {
		return { message: getRefusalMessage(error) };
	}
	// Without a response, or after a server error, the order may have been placed.
	if (error || isUnconfirmed) {
		return {
			message:
				"We couldn't confirm your payment. It's safe to pay again: you won't be charged twice.",
		};
	}
	return null;
}

/**
 * Returns a toast if `order` has another run, pickup time or card than Checkout showed. That happens
 * when an earlier request placed it, or when ASAP moved to a later slot.
 * @returns {import("../stores/useToastStore").Toast | null}
 */
export function getOrderDifferenceToast(order, { run, pickupAt, paymentMethod }) {
	const sentences = [];
	if (order.runId !== (run?.id ?? null)) {
		sentences.push(
			order.runId
				? "It had already joined this run."
				: "It isn't part of the run, so you collect it.",
		);
	}
	if (!isSamePickupTime(order.pickupAt, pickupAt)) {
		sentences.push(`Pickup is at ${formatTime(order.promisedAt, order.restaurant.timeZone)}.`);
	}
	if (order.card && paymentMethod && formatCardName(order.card) !== formatCardName(paymentMethod)) {
		sentences.push(`It had already gone through on ${formatCardName(order.card)}.`);
	}
	return sentences.length > 0 ? { title: "Check your order", message: sentences.join(" ") } : null;
}

/**
 * Returns the user's text for what a stamp reward covers, including any value that `quote` forfeits.
 * @param {import("../services/api/schema").QuoteResponse} quote
 * @param {number} rewardValueCents
 * @param {(amountCents: number) => string} formatPrice
 */
export function formatRewardCoverage(quote, rewardValueCents, formatPrice) {
	const { stampRewardCents, rewardsAvailable } = quote;
	const coverage = `Covers up to ${formatPrice(rewardValueCents)}`;
	if (stampRewardCents > 0 && stampRewardCents < rewardValueCents) {
		return `${coverage}. The ${formatPrice(rewardValueCents - stampRewardCents)} left over isn't kept.`;
	}
	return rewardsAvailable > 1 ? `${coverage} · You have ${rewardsAvailable}` : coverage;
}

/** `getErrorMessage`, made specific by `error.details.reason`. */
function getRefusalMessage(error) {
	const reason = error.details?.reason;
	const explanation = UNAVAILABLE_RESTAURANT_EXPLANATIONS[reason];
	if (error.code === "restaurant_unavailable" && explanation) {
		return `${getErrorMessage(error)}. ${explanation}`;
	}
	if (error.code === "slot_unavailable" && reason === "full") {
		return "That pickup time is fully booked. Choose another.";
	}
	return getErrorMessage(error);
}
