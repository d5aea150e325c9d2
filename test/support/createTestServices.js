import { fakeCardVault } from "../../dev/fakes/cardVault";
import MapView from "../../dev/preview/MapView";
import { LocationError } from "../../src/services/adapters/LocationError";
import { createApiClient } from "../../src/services/api/client";
import { createFakePushService } from "./createFakePushService";
import { FakeDatePicker } from "./datePicker";

export const API_URL = "https://api.swingby.test";

/** @returns {import("../../src/hooks/useServices").Services} */
export function createTestServices({ api, storedToken, position, pushPermission, launchPush }) {
	const apiClient = createApiClient({ baseUrl: API_URL, fetch: api.fetch });
	return {
		apiClient,
		cardVault: { ...fakeCardVault },
		createWebSocket: api.events.createWebSocket,
		DatePicker: FakeDatePicker,
		fileService: { pickSpreadsheet: jest.fn(async () => null) },
		locationService: createLocationService(position),
		MapView,
		pushService: createFakePushService(apiClient, {
			initialPermission: pushPermission,
			launchPush,
		}),
		sharingService: { shareText: jest.fn(async () => {}), shareFile: jest.fn(async () => {}) },
		tokenStorage: createTokenStorage(storedToken),
	};
}

function createLocationService(position) {
	return {
		async getCurrentPosition() {
			if (!position) {
				throw new LocationError("location_refused", "location permission status is denied");
			}
			return position;
		},
	};
}

function createTokenStorage(initialToken) {
	let storedToken = initialToken;
	return {
		getToken: async () => storedToken,
		async setToken(token) {
			storedToken = token;
		},
		async deleteToken() {
			storedToken = null;
		},
	};
}
