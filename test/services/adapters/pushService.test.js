import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import { createPushService } from "../../../src/services/adapters/pushService";
import { createApiClient } from "../../../src/services/api/client";
import { API_URL, createInMemoryApi } from "../../support/api/createInMemoryApi";

jest.mock("expo-notifications", () => ({
	AndroidImportance: { HIGH: 6 },
	addNotificationReceivedListener: jest.fn(),
	addNotificationResponseReceivedListener: jest.fn(),
	clearLastNotificationResponse: jest.fn(),
	getLastNotificationResponse: jest.fn(),
	getPermissionsAsync: jest.fn(),
	requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
	setNotificationChannelAsync: jest.fn(),
	setNotificationHandler: jest.fn(),
	unregisterForNotificationsAsync: jest.fn(),
}));

const READY_DATA = { type: "order_ready", orderId: "order-1" };
const REJECTED_DATA = { type: "order_rejected", orderId: "order-2" };

let api;
let pushService;

beforeEach(() => {
	jest.clearAllMocks();
	api = createInMemoryApi();
	pushService = createPushService(createApiClient({ baseUrl: API_URL, fetch: api.fetch }));
});

function buildNotification(data) {
	return { request: { content: { data } } };
}

test.each([
	[{ granted: true, canAskAgain: true }, "granted"],
	[{ granted: false, canAskAgain: true }, "undetermined"],
	[{ granted: false, canAskAgain: false }, "refused"],
])("getPermission turns %j into %s", async (response, expected) => {
	Notifications.getPermissionsAsync.mockResolvedValue(response);

	expect(await pushService.getPermission()).toBe(expected);
});

test("requestPermission creates a notification channel on Android only", async () => {
	await pushService.requestPermission();

	expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledTimes(
		Platform.select({ android: 1, ios: 0 }),
	);
});

test("register posts the token with the platform", async () => {
	await pushService.register("device-token");

	expect(api.state.devices).toEqual([{ token: "device-token", platform: Platform.OS }]);
});

test("unregister deletes the registered token", async () => {
	await pushService.register("device-token");

	await pushService.unregister();

	expect(api.state.devices).toEqual([]);
});

test("unregister stops delivery on the device when the server is unreachable", async () => {
	await pushService.register("device-token");
	api.disconnectRoute("DELETE /devices");

	await expect(pushService.unregister()).rejects.toThrow();

	expect(Notifications.unregisterForNotificationsAsync).toHaveBeenCalled();
});

test.each([
	READY_DATA,
	{ type: "run_ready", runId: "run-1" },
	{ type: "run_collected", runId: "run-1" },
])("onReady fires for $type and not for order_rejected", (readyData) => {
	const handler = jest.fn();
	pushService.onReady(handler);
	const [listener] = Notifications.addNotificationReceivedListener.mock.lastCall;

	[REJECTED_DATA, readyData].forEach((data) => listener(buildNotification(data)));

	expect(handler.mock.calls).toEqual([[readyData]]);
});

test("onOpen fires for the push that started the app", () => {
	const handler = jest.fn();
	Notifications.getLastNotificationResponse.mockReturnValueOnce({
		notification: buildNotification(READY_DATA),
	});

	pushService.onOpen(handler);

	expect(handler.mock.calls).toEqual([[READY_DATA]]);
});

test.each([
	[READY_DATA, false],
	[REJECTED_DATA, true],
])("in the foreground, %j has shouldShowBanner %s", async (data, shouldShowBanner) => {
	const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;

	expect(await handleNotification(buildNotification(data))).toMatchObject({ shouldShowBanner });
});
