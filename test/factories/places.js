import { randomUUID } from "node:crypto";

const LOCATION = {
	address: "415 Mission St, San Francisco, CA 94105",
	lat: 37.7898,
	lng: -122.3969,
};

export function buildSavedPlace(overrides) {
	return { id: randomUUID(), kind: "work", label: "Work", ...LOCATION, ...overrides };
}

export function buildGeocodeResult(overrides) {
	return { ...LOCATION, precision: "address", ...overrides };
}
