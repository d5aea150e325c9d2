import { deleteDevice, registerDevice } from "../../src/services/api/devices";

export const DEVICE_TOKEN = "test-device-token";

/** A PushService whose events a test fires with its `emit…` methods. */
export function createFakePushService(apiClient, { initialPermission, launchPush }) {
	const readyEmitter = createEmitter();
	const openEmitter = createEmitter();
	const tokenEmitter = createEmitter();
	let permission = initialPermission;

	return {
		getPermission: async () => permission,
		getDeviceToken: async () => DEVICE_TOKEN,
		register: (token) => registerDevice(apiClient, { token, platform: "ios" }),
		unregister: () => deleteDevice(apiClient),
		onReady: readyEmitter.subscribe,
		onTokenChange: tokenEmitter.subscribe,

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
			return openEmitter.subscribe(handler);
		},

		emitReady: (orderId) => readyEmitter.emit({ type: "order_ready", orderId }),
		emitRunPush: (type, runId) => readyEmitter.emit({ type, runId }),
		emitOpen: openEmitter.emit,
		emitTokenChange: tokenEmitter.emit,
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
