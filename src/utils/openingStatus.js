import { formatDay, formatShortTime } from "./time";

const UNAVAILABLE_LABELS = {
	paused: "Orders paused",
	closing_soon: "Closing, no more orders",
};
const OPENING_DAY_PREFIXES = { Today: "Opens", Tomorrow: "Opens tomorrow" };

/**
 * Describes whether `restaurant` takes orders, with times in its time zone.
 * @param {import("../services/api/schema").RestaurantListItem} restaurant
 * @param {import("./time").Instant} now
 * @returns {{label: string, color: import("../constants/theme").ColorName}}
 */
export function getOpeningStatus(restaurant, now) {
	const { isOpen, unavailableReason, closesAt, opensAt, timeZone } = restaurant;

	if (unavailableReason === "closed_today") {
		return { label: "Closed today", color: "danger" };
	}
	if (!isOpen) {
		const label = opensAt ? formatNextOpening(opensAt, timeZone, now) : "Closed";
		return { label, color: "danger" };
	}
	if (unavailableReason) {
		return { label: UNAVAILABLE_LABELS[unavailableReason] ?? "Not taking orders", color: "accent" };
	}
	const label = closesAt ? `Open until ${formatShortTime(closesAt, timeZone)}` : "Open 24 hours";
	return { label, color: "success" };
}

function formatNextOpening(opensAt, timeZone, now) {
	const day = formatDay(opensAt, timeZone, now);
	const prefix = OPENING_DAY_PREFIXES[day] ?? `Opens ${day}`;
	return `${prefix} at ${formatShortTime(opensAt, timeZone)}`;
}
