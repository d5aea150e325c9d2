import { formatPickupTime } from "./pickupSlots";
import { formatDay, formatTime } from "./time";

/** @import { OrderResponse } from "../services/api/schema" */

/**
 * @typedef {object} OrderStatus
 * @property {import("../constants/theme").ToneName} tone
 * @property {string} [label] The outcome of an inactive order, for a badge.
 * @property {string} headline
 * @property {string} message
 */

/** How often a displayed status is recomputed, since an order becomes late without an event. */
export const STATUS_UPDATE_INTERVAL_MS = 15_000;

/** `field` holds the time at which an order completed the step. */
export const ORDER_STEPS = [
	{ label: "Placed", field: "placedAt" },
	{ label: "Accepted", field: "acceptedAt" },
	{ label: "Ready", field: "readyAt" },
	{ label: "Collected", field: "collectedAt" },
];

// Times are shown without seconds, so an order must not be late during its promised minute.
const LATE_THRESHOLD_MS = 60_000;

/**
 * Returns the user's text for the state of `order`, with times in the restaurant's zone.
 * @param {OrderResponse} order
 * @param {number} now Epoch milliseconds.
 * @returns {OrderStatus}
 */
export function getOrderStatus(order, now) {
	if (order.refundedAt) {
		return {
			tone: "neutral",
			label: "Refunded",
			headline: "Order refunded",
			message: `${order.restaurant.name} refunded this order in full.`,
		};
	}
	const status = order.isActive ? getActiveStatus(order, now) : getInactiveStatus(order);
	return order.runId ? { ...status, ...getRunOrderText(order) } : status;
}

/**
 * Returns the user's text for what has happened to the payment of `order`.
 * @param {OrderResponse} order
 * @param {(amountCents: number) => string} formatPrice
 */
export function formatPaymentStatus(order, formatPrice) {
	const total = formatPrice(order.totalCents);
	if (order.totalCents === 0) {
		return "Nothing to pay";
	}
	if (order.refundedAt) {
		return `Refunded ${total}`;
	}
	if (order.acceptedAt) {
		return `Paid ${total}`;
	}
	return order.state === "placed" ? `${total} on hold` : "Not charged";
}

/** Formats `createdAt` as "Yesterday, 12:24 pm" in the restaurant's zone. */
export function formatOrderDate({ createdAt, restaurant: { timeZone } }, now) {
	return `${formatDay(createdAt, timeZone, now)}, ${formatTime(createdAt, timeZone)}`;
}

// promisedAt can pass before staff act on the order, and a past time is no use as a forecast.
function formatExpectedTime({ promisedAt, restaurant }, now) {
	return formatPickupTime(Math.max(Date.parse(promisedAt), now), restaurant.timeZone, now);
}

function getActiveStatus(order, now) {
	const { name, pickupInstructions } = order.restaurant;
	switch (order.state) {
		case "pending_payment":
			return {
				tone: "accent",
				headline: "Confirming payment",
				message: `We'll send your order to ${name} as soon as your card is approved.`,
			};
		case "placed":
			return {
				tone: "accent",
				headline: "Order placed",
				message: `Waiting for ${name} to accept. It should be ready at ${formatExpectedTime(order, now)}.`,
			};
		case "ready":
			return {
				tone: "success",
				headline: "Ready to collect",
				message: pickupInstructions || "Skip the queue and show your code at the counter.",
			};
		default:
			return getPreparingStatus(order, now);
	}
}

// The runner collects an order in a run, so its text never sends the user to the restaurant.
function getRunOrderText({ state, isActive, restaurant }) {
	if (state === "collected") {
		return { message: `It left ${restaurant.name} with the rest of the run. Enjoy!` };
	}
	if (isActive && state === "placed") {
		return { message: `${restaurant.name} makes it together with the rest of the run.` };
	}
	if (isActive && state === "ready") {
		return {
			headline: "Ready for the runner",
			message: "It will be picked up with the rest of the run.",
		};
	}
	return {};
}

function getPreparingStatus(order, now) {
	if (isOrderLate(order, now)) {
		const promisedTime = formatTime(order.promisedAt, order.restaurant.timeZone);
		return {
			tone: "accent",
			headline: "Running late",
			message: `It was due at ${promisedTime}. We'll tell you the moment it's ready.`,
		};
	}
	return {
		tone: "info",
		headline: `Ready at ${formatExpectedTime(order, now)}`,
		message: `${order.restaurant.name} has accepted your order.`,
	};
}

function getInactiveStatus(order) {
	const { name } = order.restaurant;
	switch (order.state) {
		case "pending_payment":
			return {
				tone: "danger",
				label: "Not paid",
				headline: "Payment not finished",
				message: `This order wasn't sent to ${name}. Nothing was charged.`,
			};
		case "collected":
			return {
				tone: "success",
				label: "Collected",
				headline: "Order collected",
				message: `Thanks for swinging by ${name}. Enjoy!`,
			};
		case "cancelled":
			return {
				tone: "neutral",
				label: "Cancelled",
				headline: "Order cancelled",
				message: "Nothing was charged.",
			};
		case "rejected": {
			const { headline, explanation } = describeRejection(order);
			return {
				tone: "danger",
				label: "Not accepted",
				headline,
				message: `${explanation} Nothing was charged.`,
			};
		}
		default:
			return {
				tone: "neutral",
				label: "Not collected",
				headline: "Not collected",
				message: `This order wasn't marked as collected. If something went wrong, talk to ${name}.`,
			};
	}
}

function describeRejection({ rejectionCause, rejectionReason, restaurant }) {
	switch (rejectionCause) {
		case "timeout":
			return {
				headline: "No answer in time",
				explanation: `${restaurant.name} didn't answer, so we called off your order.`,
			};
		case "capture_failed":
			return {
				headline: "Payment failed",
				explanation: `Your payment didn't go through, so ${restaurant.name} couldn't take your order.`,
			};
		default:
			return {
				headline: "Order not accepted",
				explanation: `${restaurant.name} said: “${rejectionReason}”.`,
			};
	}
}

export function isOrderLate({ state, promisedAt }, now) {
	return state === "accepted" && now - Date.parse(promisedAt) >= LATE_THRESHOLD_MS;
}

/** Returns whether the order ended before acceptance, and so without a charge. */
export function isOrderVoided({ state }) {
	return state === "rejected" || state === "cancelled";
}
