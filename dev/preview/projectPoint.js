import { toRadians } from "../../src/utils/distance";
import { normalizeLongitude } from "../../src/utils/mapRegion";

/** Returns the pixel position of a point, with `region` fitted into `size` at one scale on both axes. */
export function projectPoint({ lat, lng }, region, size) {
	const pixelsPerDegree = calculatePixelsPerDegree(region, size);
	return {
		left: size.width / 2 + normalizeLongitude(lng - region.longitude) * pixelsPerDegree.lng,
		top: size.height / 2 - (lat - region.latitude) * pixelsPerDegree.lat,
	};
}

/** The inverse of `projectPoint`. */
export function unprojectPoint({ left, top }, region, size) {
	const pixelsPerDegree = calculatePixelsPerDegree(region, size);
	return {
		lat: region.latitude - (top - size.height / 2) / pixelsPerDegree.lat,
		lng: normalizeLongitude(region.longitude + (left - size.width / 2) / pixelsPerDegree.lng),
	};
}

function calculatePixelsPerDegree(region, size) {
	const longitudeScale = Math.cos(toRadians(region.latitude));
	const lat = Math.min(
		size.height / region.latitudeDelta,
		size.width / (region.longitudeDelta * longitudeScale),
	);
	return { lat, lng: lat * longitudeScale };
}
