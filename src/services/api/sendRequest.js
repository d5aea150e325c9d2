import { ApiError } from "./ApiError";

export const REQUEST_TIMEOUT_MS = 15_000;
export const FILE_TRANSFER_TIMEOUT_MS = 60_000;

/**
 * Sends one request through an openapi-fetch client and returns the parsed response body.
 * @param {import("openapi-fetch").Client<object>} client
 * @param {"GET" | "POST" | "PUT" | "PATCH" | "DELETE"} method
 * @param {string} path
 * @param {object} [options] openapi-fetch's `params`, `body` and `headers`, and `timeoutMs`.
 * @throws {ApiError} With the response's code, `timeout`, `network_unreachable`, or
 *   `unexpected_response` if an error response has no code, as from a proxy.
 */
export async function sendRequest(client, method, path, options) {
	const { data, error, response } = await sendWithTimeout(client, method, path, options);
	if (!response.ok) {
		throw new ApiError({
			code: error?.code ?? "unexpected_response",
			message: error?.message ?? `${method} ${path} returned status ${response.status}`,
			status: response.status,
			details: error?.details,
		});
	}
	return data;
}

async function sendWithTimeout(
	client,
	method,
	path,
	{ timeoutMs = REQUEST_TIMEOUT_MS, ...options } = {},
) {
	const controller = new AbortController();
	const timer = setTimeout(() => controller.abort(), timeoutMs);
	try {
		return await client[method](path, { ...options, signal: controller.signal });
	} catch (error) {
		// expo/fetch throws the same error class for an abort and for a network failure.
		throw new ApiError({
			code: controller.signal.aborted ? "timeout" : "network_unreachable",
			message: `${method} ${path} failed: ${error.message}`,
		});
	} finally {
		clearTimeout(timer);
	}
}
