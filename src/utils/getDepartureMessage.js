import { isOrderLate } from "./orderStatus";
import { formatPickupTime } from "./pickupSlots";
import { MINUTE_MS } from "./time";

/**
 * Returns the user's text for when to leave `origin` so as to arrive at `order.promisedAt`. It is
 * null without an origin, for a late order, and unless the order is placed or accepted.
 * @param {import("../services/api/schema").OrderResponse} order
 * @param {{label: string, walkingMinutes: number} | null} origin
 * @param {number} now Epoch milliseconds.
 */
export function getDepartureMessage(order, origin, now) {
	const { state, promisedAt, restaurant } = order;
	if (!origin || !["placed", "accepted"].includes(state) || isOrderLate(order, now)) {
		return null;
	}
	const departureTimeMs = Date.parse(promisedAt) - origin.walkingMinutes * MINUTE_MS;
	if (departureTimeMs > now) {
		const time = formatPickupTime(departureTimeMs, restaurant.timeZone, now);
		// promisedAt is an estimate until the order is accepted.
		const preposition = state === "placed" ? "around" : "at";
		return `Leave ${origin.label} ${preposition} ${time} to arrive as it's ready.`;
	}
	return state === "placed"
		? "Wait until it's accepted before you leave."
		: `Leave now. The walk from ${origin.label} takes ${origin.walkingMinutes} min.`;
}
