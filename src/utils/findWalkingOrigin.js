import { calculateDistanceMeters, calculateWalkingMinutes } from "./distance";

const MAX_WALKING_DISTANCE_METERS = 3_000;

/**
 * Returns the saved place nearest to `destination`, with `distanceMeters` and `walkingMinutes`, or
 * null if none is within walking distance.
 * @param {import("./distance").Coordinates[]} savedPlaces
 * @param {import("./distance").Coordinates} destination
 */
export function findWalkingOrigin(savedPlaces, destination) {
	const [nearestPlace] = savedPlaces
		.map((place) => ({ ...place, distanceMeters: calculateDistanceMeters(place, destination) }))
		.filter(({ distanceMeters }) => distanceMeters <= MAX_WALKING_DISTANCE_METERS)
		.sort((first, second) => first.distanceMeters - second.distanceMeters);
	if (!nearestPlace) {
		return null;
	}
	return { ...nearestPlace, walkingMinutes: calculateWalkingMinutes(nearestPlace.distanceMeters) };
}
