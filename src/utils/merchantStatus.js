const UNLISTED_STATUSES = {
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
		return { label: "Closed", tone: "neutral", icon: "moon" };
	}
	if (unavailableReason === "closing_soon") {
		return { label: "Closing", tone: "accent", icon: "moon" };
	}
	if (unavailableReason) {
		return { label: "Orders paused", tone: "accent", icon: "pause-circle" };
	}
	return { label: "Taking orders", tone: "success", icon: "radio-button-on" };
}
