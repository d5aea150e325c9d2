import { DIETARY_BADGES } from "../constants/dietary";
import { isSoldOut } from "./modifiers";
import { formatTimeOfDay } from "./time";

/**
 * Returns the Badge props of `menuItem`, the most important first.
 * @param {import("../services/api/schema").MenuItemResponse} menuItem
 * @param {boolean} isServedNow False outside the item's time window.
 */
export function listMenuItemBadges(menuItem, isServedNow) {
	const dietaryBadges = Object.entries(DIETARY_BADGES)
		.filter(([tag]) => menuItem.dietaryTags.includes(tag))
		.map(([, badge]) => badge);
	return [
		isSoldOut(menuItem) && { label: getSoldOutLabel(menuItem) },
		menuItem.timeWindow && { label: formatTimeWindow(menuItem.timeWindow, isServedNow) },
		...dietaryBadges,
	].filter(Boolean);
}

/** @param {{soldOutUntil?: string | null}} itemOrOption */
export function getSoldOutLabel({ soldOutUntil }) {
	return soldOutUntil ? "Sold out today" : "Sold out";
}

/** Formats ["wheat", "tree_nuts"] as "Contains wheat, tree nuts". */
export function formatAllergens(allergens) {
	return `Contains ${allergens.join(", ").replaceAll("_", " ")}`;
}

/**
 * Both ends are inclusive, and a window may span midnight. A null `timeWindow` covers the whole day.
 * @param {import("../services/api/schema").TimeWindow | null} timeWindow
 * @param {string} timeOfDay "HH:mm" in the restaurant's time zone.
 */
export function isInTimeWindow(timeWindow, timeOfDay) {
	if (!timeWindow) {
		return true;
	}
	const isAfterStart = timeOfDay >= timeWindow.start;
	const isBeforeEnd = timeOfDay <= timeWindow.end;
	return timeWindow.start < timeWindow.end
		? isAfterStart && isBeforeEnd
		: isAfterStart || isBeforeEnd;
}

function formatTimeWindow({ start, end }, isServedNow) {
	return isServedNow
		? `Until ${formatTimeOfDay(end)}`
		: `${formatTimeOfDay(start)} – ${formatTimeOfDay(end)} only`;
}
