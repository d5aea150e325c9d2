import { toRadians } from "../../src/utils/distance";
import { normalizeLongitude } from "../../src/utils/mapRegion";

/** Returns the pixel position of a point, with `region` fitted into `size` at one scale on both axes. */
export function projectPoint({ lat, lng }, region, size) {
	const longitudeScale = Math.cos(toRadians(region.latitude));
	const pixelsPerDegree = Math.min(
		size.height / region.latitudeDelta,
		size.width / (region.longitudeDelta * longitudeScale),
	);
	const eastDegrees = normalizeLongitude(lng - region.longitude) * longitudeScale;
	return {
		left: size.width / 2 + eastDegrees * pixelsPerDegree,
		top: size.height / 2 - (lat - region.latitude) * pixelsPerDegree,
	};
}
