import { calculateMapRegion } from "../../src/utils/mapRegion";

test("calculateMapRegion centers on the bounding box and pads it", () => {
	const region = calculateMapRegion([
		{ lat: 37, lng: -122 },
		{ lat: 38, lng: -120 },
	]);

	expect(region).toEqual({
		latitude: 37.5,
		longitude: -121,
		latitudeDelta: 1.7,
		longitudeDelta: 3.4,
	});
});

test("calculateMapRegion pads more than two points less", () => {
	const points = [37, 37.5, 38].map((lat) => ({ lat, lng: -122 }));

	expect(calculateMapRegion(points).latitudeDelta).toBe(1.25);
});

test("calculateMapRegion gives a single point a minimum span", () => {
	expect(calculateMapRegion([{ lat: 37, lng: -122 }]).latitudeDelta).toBe(0.003);
});

test("calculateMapRegion takes the short span across the antimeridian", () => {
	const region = calculateMapRegion([
		{ lat: -16, lng: 179.5 },
		{ lat: -16, lng: -179.5 },
	]);

	expect(region).toMatchObject({ longitude: -180, longitudeDelta: 1.7 });
});
