import { deleteDevice, registerDevice } from "../../src/services/api/devices";

export const DEVICE_TOKEN = "test-device-token";

/** A PushService whose events a test fires with its `emit…` methods. */
export function createFakePushService(apiClient, { initialPermission, launchPush }) {
	const ready = createEmitter();
	const open = createEmitter();
	const tokenChange = createEmitter();
	let permission = initialPermission;

	return {
		getPermission: async () => permission,
		getDeviceToken: async () => DEVICE_TOKEN,
		register: (token) => registerDevice(apiClient, { token, platform: "ios" }),
		unregister: () => deleteDevice(apiClient),
		onReady: ready.subscribe,
		onTokenChange: tokenChange.subscribe,

		async requestPermission() {
			if (permission === "undetermined") {
				permission = "granted";
			}
			return permission;
		},

		onOpen(handler) {
			if (launchPush) {
				handler(launchPush);
			}
			return open.subscribe(handler);
		},

		emitReady: (orderId) => ready.emit({ type: "order_ready", orderId }),
		emitRunPush: (type, runId) => ready.emit({ type, runId }),
		emitOpen: open.emit,
		emitTokenChange: tokenChange.emit,
	};
}

function createEmitter() {
	const handlers = new Set();
	return {
		emit: (value) => handlers.forEach((handler) => handler(value)),
		subscribe(handler) {
			handlers.add(handler);
			return () => handlers.delete(handler);
		},
	};
}
