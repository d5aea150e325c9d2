import AsyncStorage from "@react-native-async-storage/async-storage";
import * as SecureStore from "expo-secure-store";

const STORAGE_KEY = "swingby.sessionToken";
// iOS keeps a keychain item after the app is deleted, but not this AsyncStorage entry. Without it,
// a reinstall would sign the previous user in.
const INSTALLATION_MARKER_KEY = "swingby.installationMarker";

// Readable when a push starts the app on a locked phone, and never restored to another device.
const STORAGE_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/**
 * @typedef {object} TokenStorage
 * @property {() => Promise<string | null>} getToken
 * @property {(token: string) => Promise<void>} setToken
 * @property {() => Promise<void>} deleteToken
 */

/** @type {TokenStorage} */
export const tokenStorage = {
	async getToken() {
		const marker = await AsyncStorage.getItem(INSTALLATION_MARKER_KEY);
		return marker ? SecureStore.getItemAsync(STORAGE_KEY, STORAGE_OPTIONS) : null;
	},

	async setToken(token) {
		await SecureStore.setItemAsync(STORAGE_KEY, token, STORAGE_OPTIONS);
		await AsyncStorage.setItem(INSTALLATION_MARKER_KEY, "true");
	},

	deleteToken: () => SecureStore.deleteItemAsync(STORAGE_KEY, STORAGE_OPTIONS),
};
