import {
	calculateDistanceMeters,
	calculateWalkingMinutes,
	formatDistance,
} from "../../src/utils/distance";

test.each([
	[0, "10 m"],
	[243, "240 m"],
	[996, "1 km"],
	[1249, "1.2 km"],
])("formatDistance formats %d meters as %s", (distanceMeters, expected) => {
	expect(formatDistance(distanceMeters)).toBe(expected);
});

test.each([
	[0, 1],
	[240, 3],
	[241, 4],
])("calculateWalkingMinutes rounds %d meters up to %d minutes", (distanceMeters, expected) => {
	expect(calculateWalkingMinutes(distanceMeters)).toBe(expected);
});

test("calculateDistanceMeters gives 55.6 km for one degree of longitude at latitude 60", () => {
	expect(calculateDistanceMeters({ lat: 60, lng: 10 }, { lat: 60, lng: 11 })).toBeCloseTo(
		55_600,
		-2,
	);
});
