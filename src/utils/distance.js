const EARTH_RADIUS_METERS = 6_371_000;
const WALKING_METERS_PER_MINUTE = 80;

/** @typedef {{lat: number, lng: number}} Coordinates */

/** Formats as "240 m" or "1.2 km". */
export function formatDistance(distanceMeters) {
	const roundedMeters = Math.max(10, Math.round(distanceMeters / 10) * 10);
	return roundedMeters < 1000
		? `${roundedMeters} m`
		: `${Math.round(distanceMeters / 100) / 10} km`;
}

/** Returns whole minutes, at least 1. */
export function calculateWalkingMinutes(distanceMeters) {
	return Math.max(1, Math.ceil(distanceMeters / WALKING_METERS_PER_MINUTE));
}

/**
 * Returns the great-circle distance.
 * @param {Coordinates} origin
 * @param {Coordinates} destination
 */
export function calculateDistanceMeters(origin, destination) {
	const haversine =
		Math.sin(toRadians(destination.lat - origin.lat) / 2) ** 2 +
		Math.cos(toRadians(origin.lat)) *
			Math.cos(toRadians(destination.lat)) *
			Math.sin(toRadians(destination.lng - origin.lng) / 2) ** 2;
	return 2 * EARTH_RADIUS_METERS * Math.asin(Math.sqrt(haversine));
}

export function toRadians(degrees) {
	return (degrees * Math.PI) / 180;
}
