import { findWalkingOrigin } from "../../src/utils/findWalkingOrigin";

const DESTINATION = { lat: 40, lng: -74 };

test("findWalkingOrigin returns the nearest saved place with its walking time", () => {
	const savedPlaces = [
		{ label: "Home", lat: 40.02, lng: -74 },
		{ label: "Work", lat: 40.002, lng: -74 },
	];

	expect(findWalkingOrigin(savedPlaces, DESTINATION)).toMatchObject({
		label: "Work",
		walkingMinutes: 3,
	});
});

test("findWalkingOrigin returns null when every saved place is over 3 km away", () => {
	expect(findWalkingOrigin([{ lat: 40.03, lng: -74 }], DESTINATION)).toBeNull();
});
