import { getErrorMessage } from "./getErrorMessage";

export const MAX_PHOTO_BYTES = 10 * 1024 * 1024;

const PHOTO_ERROR_MESSAGES = {
	camera_refused: "The camera is off for Swingby. Allow it in Settings, or choose a photo.",
	payload_too_large: "That photo is too large. Choose one under 10 MB and 50 megapixels.",
};

/** `getErrorMessage` for picking or uploading a photo. */
export function getPhotoErrorMessage(error) {
	return PHOTO_ERROR_MESSAGES[error.code] ?? getErrorMessage(error);
}
