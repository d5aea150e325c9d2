/**
 * Resolves if the server and its database answer.
 * @param {import("./client").ApiClient} apiClient
 */
export function checkHealth(apiClient) {
	return apiClient.GET("/health");
}
