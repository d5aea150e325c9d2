/**
 * Creates the HTTP client for test set-up. Each method returns the response body, and throws on an
 * error status.
 */
export function createSetupClient(baseUrl, token) {
	async function sendRequest(method, path, body) {
		const response = await fetch(`${baseUrl}${path}`, {
			method,
			headers: {
				...(token && { Authorization: `Bearer ${token}` }),
				...(body && { "Content-Type": "application/json" }),
			},
			body: JSON.stringify(body),
		});
		const text = await response.text();
		if (!response.ok) {
			throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
		}
		return text ? JSON.parse(text) : undefined;
	}

	return {
		baseUrl,
		get: (path, query) =>
			sendRequest("GET", query ? `${path}?${new URLSearchParams(query)}` : path),
		post: (path, body) => sendRequest("POST", path, body),
		put: (path, body) => sendRequest("PUT", path, body),
		patch: (path, body) => sendRequest("PATCH", path, body),
		delete: (path) => sendRequest("DELETE", path),
	};
}
