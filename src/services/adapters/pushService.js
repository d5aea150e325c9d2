import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import { READY_PUSH_TYPES } from "../../constants/pushTypes";
import { deleteDevice, registerDevice } from "../api/devices";

// Must equal `defaultChannel` in app.config.js.
const ANDROID_CHANNEL_ID = "orders";

/**
 * @typedef {"undetermined" | "granted" | "refused"} PushPermission
 * @typedef {{type: string, orderId?: string, runId?: string, restaurantId?: string}} PushData
 *
 * @typedef {object} PushService Each `on…` method returns a function that removes the handler.
 * @property {() => Promise<PushPermission>} getPermission
 * @property {() => Promise<PushPermission>} requestPermission
 * @property {() => Promise<string>} getDeviceToken
 * @property {(token: string) => Promise<void>} register Links `token` to the current session.
 * @property {() => Promise<void>} unregister
 * @property {(handler: (token: string) => void) => () => void} onTokenChange
 * @property {(handler: (data: PushData) => void) => () => void} onReady A push of one of the
 *   `READY_PUSH_TYPES` arrived in the foreground.
 * @property {(handler: (data: PushData) => void) => () => void} onOpen The user tapped a push,
 *   including the one that started the app.
 */

/**
 * @param {import("../api/client").ApiClient} apiClient
 * @returns {PushService}
 */
export function createPushService(apiClient) {
	Notifications.setNotificationHandler({ handleNotification: getForegroundBehavior });

	return {
		async getPermission() {
			return toPushPermission(await Notifications.getPermissionsAsync());
		},

		async requestPermission() {
			await createAndroidChannel();
			return toPushPermission(await Notifications.requestPermissionsAsync());
		},

		async getDeviceToken() {
			// Android 12 and older grant the permission without a request.
			await createAndroidChannel();
			const { data } = await Notifications.getDevicePushTokenAsync();
			return data;
		},

		register: (token) => registerDevice(apiClient, { token, platform: Platform.OS }),

		async unregister() {
			// Either call alone stops delivery, so a failure of one doesn't skip the other.
			await Promise.all([deleteDevice(apiClient), Notifications.unregisterForNotificationsAsync()]);
		},

		onTokenChange(handler) {
			const subscription = Notifications.addPushTokenListener(({ data }) => handler(data));
			return () => subscription.remove();
		},

		onReady(handler) {
			const subscription = Notifications.addNotificationReceivedListener((notification) => {
				if (isReadyNotification(notification)) {
					handler(getPushData(notification));
				}
			});
			return () => subscription.remove();
		},

		onOpen(handler) {
			function handleResponse({ notification }) {
				Notifications.clearLastNotificationResponse();
				handler(getPushData(notification));
			}

			const launchResponse = Notifications.getLastNotificationResponse();
			if (launchResponse) {
				handleResponse(launchResponse);
			}
			const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
			return () => subscription.remove();
		},
	};
}

function getPushData(notification) {
	return notification.request.content.data ?? {};
}

function isReadyNotification(notification) {
	return READY_PUSH_TYPES.includes(getPushData(notification).type);
}

// The app shows its own toast for a ready push, so the system's banner would be a duplicate.
async function getForegroundBehavior(notification) {
	const shouldShow = !isReadyNotification(notification);
	return {
		shouldShowBanner: shouldShow,
		shouldShowList: shouldShow,
		shouldPlaySound: shouldShow,
		shouldSetBadge: false,
	};
}

// Android 13 reports the status "denied" before the first request, so `canAskAgain` decides.
function toPushPermission({ granted, canAskAgain }) {
	if (granted) {
		return "granted";
	}
	return canAskAgain ? "undetermined" : "refused";
}

// Android shows neither the permission prompt nor a notification until a channel exists.
async function createAndroidChannel() {
	if (Platform.OS === "android") {
		await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
			name: "Order updates",
			importance: Notifications.AndroidImportance.HIGH,
		});
	}
}
