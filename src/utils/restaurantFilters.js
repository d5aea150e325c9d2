import { getCuisine } from "../constants/cuisines";
import { formatDistance } from "./distance";

export const DEFAULT_RADIUS_METERS = 3_000;
export const WIDE_RADIUS_METERS = 10_000;
export const CLEARED_ATTRIBUTE_FILTERS = {
	cuisine: undefined,
	openNow: undefined,
	favoritesOnly: undefined,
};

/**
 * @typedef {object} RestaurantFilters Query parameters of the restaurant list. An inactive filter is
 *   undefined, so that equal searches have equal query keys.
 * @property {number} radius In meters.
 * @property {string} [q]
 * @property {string} [cuisine]
 * @property {true} [openNow]
 * @property {true} [favoritesOnly]
 */

/** @param {RestaurantFilters} filters `q` and `radius` are ignored. */
export function hasAttributeFilter({ cuisine, openNow, favoritesOnly }) {
	return Boolean(cuisine || openNow || favoritesOnly);
}

/**
 * @param {import("../services/api/schema").RestaurantListItem} restaurant
 * @param {RestaurantFilters} filters `q` and `radius` are ignored.
 */
export function matchesAttributeFilters(restaurant, { cuisine, openNow, favoritesOnly }) {
	return (
		(!cuisine || restaurant.cuisines.includes(cuisine)) &&
		(!openNow || restaurant.isOpen) &&
		(!favoritesOnly || restaurant.isFavorite)
	);
}

/** Returns the word for `place` in phrases such as "Near work" and "within 3 km of you". */
export function getOriginName(place) {
	return place.kind === "current" ? "you" : place.kind;
}

/**
 * @param {RestaurantFilters} filters
 * @param {{kind: string}} place
 */
export function getEmptyResultMessage({ q, radius, cuisine, openNow, favoritesOnly }, place) {
	const subject = [
		favoritesOnly ? "None of your favourites" : "Nothing",
		cuisine && `under ${getCuisine(cuisine).label}`,
	];
	const area = `within ${formatDistance(radius)} of ${getOriginName(place)}`;
	const predicate = q
		? [area, `serves “${q}”`, openNow && "right now"]
		: [openNow && "is open", area];
	return `${[...subject, ...predicate].filter(Boolean).join(" ")}.`;
}
