import createClient from "openapi-fetch";

import { useClockStore } from "../../stores/useClockStore";
import { useSessionStore } from "../../stores/useSessionStore";
import { FILE_TRANSFER_TIMEOUT_MS, sendRequest } from "./sendRequest";

/** @typedef {ReturnType<typeof createApiClient>} ApiClient */

/**
 * Creates the client of the Swingby API. Each method takes a path of server/openapi.json and
 * openapi-fetch's options, returns the response body, and throws an `ApiError` on failure.
 * @param {object} options
 * @param {string} options.baseUrl
 * @param {typeof fetch} options.fetch
 * @param {typeof import("../adapters/sendUpload").sendUpload} options.sendUpload
 */
export function createApiClient({ baseUrl, fetch, sendUpload }) {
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

		/** Sends `pickedFile` as the multipart field `file`. `onProgress` gets values from 0 to 1. */
		uploadFile(method, path, { params, pickedFile, onProgress }) {
			const body = new FormData();
			body.append("file", pickedFile.file);
			return sendAuthorizedRequest(method, path, {
				params,
				timeoutMs: FILE_TRANSFER_TIMEOUT_MS,
				fetch: (request) => sendUpload(request, body, onProgress),
			});
		},
	};
}

// Returns nothing: openapi-fetch rejects expo/fetch's response class as a middleware result.
function recordServerTime({ response }) {
	const serverTimeMs = Date.parse(response.headers.get("Date"));
	if (!Number.isNaN(serverTimeMs)) {
		useClockStore.getState().setServerTime(serverTimeMs);
	}
}
