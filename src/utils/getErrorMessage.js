import { ERROR_MESSAGES, FALLBACK_ERROR_MESSAGE } from "../constants/errorMessages";

/**
 * Returns the user's text for `error.code`. `error.message` is technical and is never shown.
 * @param {{code?: string} | null | undefined} error
 * @returns {string}
 */
export function getErrorMessage(error) {
	return ERROR_MESSAGES[error?.code] ?? FALLBACK_ERROR_MESSAGE;
}
