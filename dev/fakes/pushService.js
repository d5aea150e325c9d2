import { randomUUID } from "expo-crypto";

import { READY_PUSH_TYPES } from "../../src/constants/pushTypes";
import { deleteDevice, registerDevice } from "../../src/services/api/devices";

const POLL_INTERVAL_MS = 2_000;

/**
 * Reads the pushes that the dev server recorded for this device and fires `onReady` for them.
 * It shows no system notification, so `onOpen` never fires.
 * @param {import("../../src/services/api/client").ApiClient} apiClient
 * @param {import("../../src/services/adapters/pushService").PushPermission} initialPermission
 * @returns {import("../../src/services/adapters/pushService").PushService}
 */
export function createFakePushService(apiClient, initialPermission) {
	const deviceToken = `fake_${randomUUID()}`;
	const readyHandlers = new Set();
	const deliveredPushKeys = new Set();
	let permission = initialPermission;
	let pollTimer;

	async function deliverNewPushes() {
		const { items } = await apiClient
			.GET("/dev/pushes", { params: { query: { token: deviceToken } } })
			// The next poll delivers what an unreachable server could not.
			.catch(() => ({ items: [] }));
		for (const { data } of items) {
			const pushKey = `${data.type}:${data.runId ?? data.orderId}`;
			if (READY_PUSH_TYPES.includes(data.type) && !deliveredPushKeys.has(pushKey)) {
				deliveredPushKeys.add(pushKey);
				readyHandlers.forEach((handler) => handler(data));
			}
		}
	}

	return {
		getPermission: async () => permission,
		getDeviceToken: async () => deviceToken,

		async requestPermission() {
			if (permission === "undetermined") {
				permission = "granted";
			}
			return permission;
		},

		async register(token) {
			await registerDevice(apiClient, { token, platform: "ios" });
			pollTimer ??= setInterval(deliverNewPushes, POLL_INTERVAL_MS);
		},

		async unregister() {
			clearInterval(pollTimer);
			pollTimer = undefined;
			await deleteDevice(apiClient);
		},

		onReady(handler) {
			readyHandlers.add(handler);
			return () => readyHandlers.delete(handler);
		},

		onOpen: () => () => {},
		onTokenChange: () => () => {},
	};
}
