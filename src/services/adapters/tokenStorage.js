import * as SecureStore from "expo-secure-store";

const STORAGE_KEY = "swingby.sessionToken";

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
	getToken: () => SecureStore.getItemAsync(STORAGE_KEY, STORAGE_OPTIONS),
	setToken: (token) => SecureStore.setItemAsync(STORAGE_KEY, token, STORAGE_OPTIONS),
	deleteToken: () => SecureStore.deleteItemAsync(STORAGE_KEY, STORAGE_OPTIONS),
};
