import * as Location from "expo-location";

import { locationService } from "../../../src/services/adapters/locationService";

jest.mock("expo-location", () => ({
	Accuracy: { Balanced: 3 },
	getCurrentPositionAsync: jest.fn(),
	getForegroundPermissionsAsync: jest.fn(),
	requestForegroundPermissionsAsync: jest.fn(),
}));

beforeEach(() => {
	jest.clearAllMocks();
	Location.getForegroundPermissionsAsync.mockResolvedValue({
		granted: false,
		status: "undetermined",
	});
	Location.requestForegroundPermissionsAsync.mockResolvedValue({
		granted: true,
		status: "granted",
	});
});

test("getCurrentPosition returns lat and lng", async () => {
	Location.getCurrentPositionAsync.mockResolvedValue({
		coords: { latitude: 37.79, longitude: -122.4 },
	});

	expect(await locationService.getCurrentPosition()).toEqual({ lat: 37.79, lng: -122.4 });
});

test("getCurrentPosition does not request a permission that is already granted", async () => {
	Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: true, status: "granted" });
	Location.getCurrentPositionAsync.mockResolvedValue({ coords: { latitude: 0, longitude: 0 } });

	await locationService.getCurrentPosition();

	expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

test("getCurrentPosition throws location_refused without the permission", async () => {
	Location.requestForegroundPermissionsAsync.mockResolvedValue({
		granted: false,
		status: "denied",
	});

	await expect(locationService.getCurrentPosition()).rejects.toMatchObject({
		code: "location_refused",
	});
});

test("getCurrentPosition throws location_unavailable when the provider fails", async () => {
	Location.getCurrentPositionAsync.mockRejectedValue(new Error("location services are disabled"));

	await expect(locationService.getCurrentPosition()).rejects.toMatchObject({
		code: "location_unavailable",
	});
});

test("getCurrentPosition throws location_unavailable after 15 s without a position", async () => {
	jest.useFakeTimers();
	Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));
	const result = locationService.getCurrentPosition().catch((error) => error);

	await jest.advanceTimersByTimeAsync(15_000);

	expect(await result).toMatchObject({ code: "location_unavailable" });
});
