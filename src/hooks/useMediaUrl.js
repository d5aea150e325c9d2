import { useServices } from "./useServices";

/**
 * Resolves a media path from the API, such as "/media/1.webp", against the API's address.
 * @param {string | null | undefined} mediaPath
 * @returns {string | null}
 */
export function useMediaUrl(mediaPath) {
	const { apiClient } = useServices();
	return mediaPath ? `${apiClient.baseUrl}${mediaPath}` : null;
}
