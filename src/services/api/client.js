import createClient from "openapi-fetch";

import { useClockStore } from "../../stores/useClockStore";
import { useSessionStore } from "../../stores/useSessionStore";
import { sendRequest } from "./sendRequest";

/** @typedef {ReturnType<typeof createApiClient>} ApiClient */

/**
 * Creates the client of the Swingby API. Each method takes a path of server/openapi.json and
 * openapi-fetch's options, returns the response body, and throws an `ApiError` on failure.
 * @param {{baseUrl: string, fetch: typeof fetch}} options
 */
export function createApiClient({ baseUrl, fetch }) {
	/** @type {import("openapi-fetch").Client<import("./schema").paths>} */
	const client = createClient({ baseUrl, fetch });
	client.use({ onResponse: recordServerTime });

	async function sendAuthorizedRequest(method, path, options) {
		const { token, endSession } = useSessionStore.getState();
		const headers = token ? { Authorization: `Bearer ${token}` } : {};
		try {
			return await sendRequest(client, method, path, { ...options, headers });
		} catch (error) {
			// A late response to an earlier session's request must not end the current session.
			if (error.code === "unauthenticated" && token === useSessionStore.getState().token) {
				endSession();
			}
			throw error;
		}
	}

	return {
		baseUrl: baseUrl.replace(/\/$/, ""),
		GET: (path, options) => sendAuthorizedRequest("GET", path, options),
		POST: (path, options) => sendAuthorizedRequest("POST", path, options),
		PUT: (path, options) => sendAuthorizedRequest("PUT", path, options),
		PATCH: (path, options) => sendAuthorizedRequest("PATCH", path, options),
		DELETE: (path, options) => sendAuthorizedRequest("DELETE", path, options),
	};
}

// Returns nothing: openapi-fetch rejects expo/fetch's response class as a middleware result.
function recordServerTime({ response }) {
	const serverTimeMs = Date.parse(response.headers.get("Date"));
	if (!Number.isNaN(serverTimeMs)) {
		useClockStore.getState().setServerTime(serverTimeMs);
	}
}
