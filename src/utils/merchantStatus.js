import { formatTime, toZonedMoment } from "./time";

const UNLISTED_STATUSES = {
	draft: { label: "Not set up yet", tone: "neutral", icon: "construct" },
	pending: {
		label: "Being reviewed",
		tone: "info",
		icon: "hourglass",
		explanation: "We're reviewing your restaurant. Customers can order once it's approved.",
	},
	suspended: {
		label: "Suspended",
		tone: "danger",
		icon: "ban",
		explanation: "Your restaurant is suspended, so customers can't find it or place new orders.",
	},
};

/**
 * Describes to its staff whether `restaurant` takes orders.
 * @param {import("../services/api/schema").MerchantRestaurantResponse} restaurant
 * @returns {{label: string, tone: import("../constants/theme").ToneName, icon: string, explanation?: string}}
 */
export function getMerchantStatus({ status, isOpen, unavailableReason }) {
	if (status !== "approved") {
		return UNLISTED_STATUSES[status];
	}
	if (!isOpen) {
		const label = unavailableReason === "closed_today" ? "Closed today" : "Closed";
		return { label, tone: "neutral", icon: "moon" };
	}
	if (unavailableReason === "closing_soon") {
		return { label: "Closing", tone: "accent", icon: "moon" };
	}
	if (unavailableReason === "not_accepting") {
		const explanation = "New orders are switched off. An owner can switch them on in Settings.";
		return { label: "Orders off", tone: "accent", icon: "power", explanation };
	}
	if (unavailableReason) {
		return { label: "Orders paused", tone: "accent", icon: "pause-circle" };
	}
	return { label: "Taking orders", tone: "success", icon: "radio-button-on" };
}

/** @param {{pausedUntil: string, timeZone: string}} restaurant */
export function formatPauseMessage({ pausedUntil, timeZone }) {
	const isMidnight = toZonedMoment(pausedUntil, timeZone).format("HH:mm") === "00:00";
	return `Paused until ${isMidnight ? "midnight" : formatTime(pausedUntil, timeZone)}`;
}
