import { toRadians } from "./distance";

// About 330 m, so that a single point still shows its neighborhood.
const MIN_LATITUDE_DELTA = 0.003;
// These leave room for the pins at the edges. One or two points are shown in a short card, of which
// a pin takes a larger share.
const CARD_PADDING_FACTOR = 1.7;
const OVERVIEW_PADDING_FACTOR = 1.25;

/**
 * Returns the react-native-maps region that shows all of `points`.
 * @param {import("./distance").Coordinates[]} points At least one.
 */
export function calculateMapRegion(points) {
	const referenceLng = points[0].lng;
	const latRange = getRange(points.map(({ lat }) => lat));
	const lngRange = getRange(points.map(({ lng }) => normalizeLongitude(lng - referenceLng)));
	const minLongitudeDelta = MIN_LATITUDE_DELTA / Math.cos(toRadians(latRange.center));
	const paddingFactor = points.length > 2 ? OVERVIEW_PADDING_FACTOR : CARD_PADDING_FACTOR;
	return {
		latitude: latRange.center,
		longitude: normalizeLongitude(referenceLng + lngRange.center),
		latitudeDelta: Math.max(latRange.size * paddingFactor, MIN_LATITUDE_DELTA),
		longitudeDelta: Math.max(lngRange.size * paddingFactor, minLongitudeDelta),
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
