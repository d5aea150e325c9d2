import {
	DETAILED_ERROR_MESSAGES,
	ERROR_MESSAGES,
	FALLBACK_ERROR_MESSAGE,
	FILE_TOO_LARGE_MESSAGE,
} from "../constants/errorMessages";

/**
 * Returns the user's text for `error.code`. `error.message` is technical and is never shown.
 * @param {{code?: string, details?: object} | null | undefined} error
 * @returns {string}
 */
export function getErrorMessage(error) {
	const detailedMessage = DETAILED_ERROR_MESSAGES[error?.code]?.(error.details ?? {});
	return detailedMessage ?? ERROR_MESSAGES[error?.code] ?? FALLBACK_ERROR_MESSAGE;
}

/** `getErrorMessage` for the upload of a CSV or XLSX file. */
export function getSpreadsheetErrorMessage(error) {
	return error.code === "payload_too_large" ? FILE_TOO_LARGE_MESSAGE : getErrorMessage(error);
}
