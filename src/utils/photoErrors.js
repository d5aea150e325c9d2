import { getErrorMessage } from "./getErrorMessage";

const REFUSAL_MESSAGES = {
	camera_refused: "The camera is off for Swingby. Allow it in Settings, or choose a photo.",
	storage_refused: "Taking a photo needs storage. Allow it in Settings, or choose a photo.",
};

export function isPermissionError(error) {
	return error.code in REFUSAL_MESSAGES;
}

/** `getErrorMessage` for picking or uploading a photo. */
export function getPhotoErrorMessage(error) {
	return REFUSAL_MESSAGES[error.code] ?? getErrorMessage(error);
}
