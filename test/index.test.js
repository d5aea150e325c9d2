import { render, screen, waitFor } from "@testing-library/react-native";
import { registerRootComponent } from "expo";
import Constants from "expo-constants";
import { getLastNotificationResponse } from "expo-notifications";
import { Platform } from "react-native";

import { tokenStorage } from "../src/services/adapters/tokenStorage";
import { SESSION_TOKEN } from "./factories/account";
import { buildOrder } from "./factories/orders";
import { API_URL, createInMemoryApi } from "./support/api/createInMemoryApi";
import { START_TIMEOUT_MS } from "./support/asyncEnvironment";

jest.mock("expo", () => ({ ...jest.requireActual("expo"), registerRootComponent: jest.fn() }));

// These packages access their native modules on import.
jest.mock("@react-native-community/datetimepicker", () => ({}));
jest.mock("expo-audio", () => ({}));
jest.mock("react-native-maps", () => ({ __esModule: true, default: "MapView", Marker: "Marker" }));
jest.mock("expo-notifications", () => {
	const addListener = () => ({ remove() {} });
	return {
		AndroidImportance: {},
		addNotificationReceivedListener: addListener,
		addNotificationResponseReceivedListener: addListener,
		addPushTokenListener: addListener,
		clearLastNotificationResponse: jest.fn(),
		getDevicePushTokenAsync: async () => ({ data: "native-token" }),
		getLastNotificationResponse: jest.fn(),
		getPermissionsAsync: async () => ({ granted: true }),
		setNotificationChannelAsync: jest.fn(),
		setNotificationHandler: jest.fn(),
	};
});

const WAIT_OPTIONS = { timeout: START_TIMEOUT_MS };

let api;

/** Runs index.js against the in-memory API, and renders the component that it registers. */
function renderEntry(state) {
	api = createInMemoryApi(state);
	Constants.expoConfig.extra = { apiUrl: API_URL, cardVaultUrl: "https://vault.swingby.test" };
	// index.js runs once and keeps this function, so it has to read the current `api`.
	globalThis.fetch = (request) => api.fetch(request);
	globalThis.WebSocket = jest.fn(api.events.createWebSocket);

	require("../index");
	const [RootComponent] = registerRootComponent.mock.lastCall;
	render(<RootComponent />);
}

test("the production entry opens the sign-in screen without a stored session", async () => {
	renderEntry();

	expect(await screen.findByLabelText("Your e-mail", {}, WAIT_OPTIONS)).toBeOnTheScreen();
});

test("the production entry registers the native push token for a stored session", async () => {
	await tokenStorage.setToken(SESSION_TOKEN);

	renderEntry();

	await waitFor(
		() => expect(api.state.devices).toEqual([{ token: "native-token", platform: Platform.OS }]),
		WAIT_OPTIONS,
	);
});

test("the production entry shows the order of the push that started the app", async () => {
	const order = buildOrder({ state: "ready" });
	const content = { data: { type: "order_ready", orderId: order.id } };
	getLastNotificationResponse.mockReturnValueOnce({ notification: { request: { content } } });
	await tokenStorage.setToken(SESSION_TOKEN);

	renderEntry({ orders: [order] });

	expect(await screen.findByTestId("pickup-code", {}, WAIT_OPTIONS)).toHaveTextContent(
		order.pickupCode,
	);
});
