import { fakeCardVault } from "../../dev/fakes/cardVault";
import CodeScanner from "../../dev/preview/CodeScanner";
import MapView from "../../dev/preview/MapView";
import { DeviceError } from "../../src/services/adapters/DeviceError";
import { createApiClient } from "../../src/services/api/client";
import { API_URL } from "./api/createInMemoryApi";
import { createFakePushService } from "./createFakePushService";
import { FakeDatePicker } from "./datePicker";

/** @returns {import("../../src/hooks/useServices").Services} */
export function createTestServices({ api, storedToken, position, pushPermission, launchPush }) {
	const apiClient = createApiClient({
		baseUrl: API_URL,
		fetch: api.fetch,
		sendUpload(request, body, onProgress) {
			onProgress?.(0.5);
			return api.fetch(new Request(request, { body }));
		},
	});
	return {
		alarmService: { startAlarm: jest.fn(), stopAlarm: jest.fn(), playCancellationAlert: jest.fn() },
		apiClient,
		cardVault: { ...fakeCardVault },
		CodeScanner,
		createWebSocket: api.events.createWebSocket,
		DatePicker: FakeDatePicker,
		fileService: { pickSpreadsheet: jest.fn(async () => null) },
		keepAwakeService: {
			activateKeepAwake: jest.fn(async () => {}),
			deactivateKeepAwake: jest.fn(async () => {}),
		},
		locationService: createLocationService(position),
		MapView,
		photoService: {
			pickPhoto: jest.fn(async () => null),
			takePhoto: jest.fn(async () => null),
			willPromptForPermission: async () => false,
		},
		pushService: createFakePushService(apiClient, {
			initialPermission: pushPermission,
			launchPush,
		}),
		sharingService: { shareText: jest.fn(async () => {}), shareFile: jest.fn(async () => {}) },
		TimePicker: FakeDatePicker,
		tokenStorage: createTokenStorage(storedToken),
	};
}

function createLocationService(position) {
	return {
		async getCurrentPosition() {
			if (!position) {
				throw new DeviceError("location_refused", "location permission status is denied");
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
