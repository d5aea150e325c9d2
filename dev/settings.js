import Constants from "expo-constants";

const API_PORT = process.env.EXPO_PUBLIC_API_PORT ?? "8000";

// On a phone, localhost is the phone itself. The API runs on the host that serves the bundle.
const apiHost = Constants.expoConfig.hostUri?.split(":")[0] ?? globalThis.location.hostname;

/** A browser test overrides these per page by defining `swingbySettings` before the bundle runs. */
export const settings = {
	apiUrl: `http://${apiHost}:${API_PORT}`,
	/** @type {import("../src/services/adapters/pushService").PushPermission} */
	pushPermission: "undetermined",
	...globalThis.swingbySettings,
};
