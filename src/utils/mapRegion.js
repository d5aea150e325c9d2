import { toRadians } from "./distance";

// About 330 m, so that a single point still shows its neighborhood.
const MIN_LATITUDE_DELTA = 0.003;
// Leaves room for the pins at the edges.
const PADDING_FACTOR = 1.7;

/**
 * Returns the react-native-maps region that shows all of `points`.
 * @param {import("./distance").Coordinates[]} points At least one.
 */
export function calculateMapRegion(points) {
	const referenceLng = points[0].lng;
	const latRange = getRange(points.map(({ lat }) => lat));
	const lngRange = getRange(points.map(({ lng }) => normalizeLongitude(lng - referenceLng)));
	const minLongitudeDelta = MIN_LATITUDE_DELTA / Math.cos(toRadians(latRange.center));
	return {
		latitude: latRange.center,
		longitude: normalizeLongitude(referenceLng + lngRange.center),
		latitudeDelta: Math.max(latRange.size * PADDING_FACTOR, MIN_LATITUDE_DELTA),
		longitudeDelta: Math.max(lngRange.size * PADDING_FACTOR, minLongitudeDelta),
	};
}

/** Wraps `degrees` into [-180, 180), which keeps differences small across the antimeridian. */
export function normalizeLongitude(degrees) {
	return ((degrees + 540) % 360) - 180;
}

function getRange(values) {
	const min = Math.min(...values);
	const max = Math.max(...values);
	return { center: (min + max) / 2, size: max - min };
}
