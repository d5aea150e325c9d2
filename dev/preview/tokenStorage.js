export const TOKEN_STORAGE_KEY = "swingby.sessionToken";

/**
 * A browser has no secure store.
 * @type {import("../../src/services/adapters/tokenStorage").TokenStorage}
 */
export const tokenStorage = {
	getToken: async () => localStorage.getItem(TOKEN_STORAGE_KEY),
	setToken: async (token) => localStorage.setItem(TOKEN_STORAGE_KEY, token),
	deleteToken: async () => localStorage.removeItem(TOKEN_STORAGE_KEY),
};
