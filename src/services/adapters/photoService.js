import * as ImagePicker from "expo-image-picker";

/**
 * @typedef {object} PickedPhoto
 * @property {string} uri A local URI for display.
 * @property {number} [sizeBytes]
 * @property {Blob | {uri: string, name: string, type: string}} file A FormData part that
 *   XMLHttpRequest can send.
 *
 * @typedef {object} PhotoService Both methods resolve with null if the user cancels.
 * @property {() => Promise<PickedPhoto | null>} pickPhoto Opens the system's photo picker, which
 *   needs no permission.
 * @property {() => Promise<PickedPhoto | null>} takePhoto Requests the camera permission if
 *   necessary, and throws an error with the code `camera_refused` without it.
 */

const PICKER_OPTIONS = {
	mediaTypes: "images",
	// Below 1, Android re-encodes a HEIC photo as JPEG.
	quality: 0.7,
	// The default mode returns HEIC on iOS, which the server rejects.
	preferredAssetRepresentationMode:
		ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Compatible,
};

class CameraPermissionError extends Error {
	name = "CameraPermissionError";
	code = "camera_refused";
}

/** @type {PhotoService} */
export const photoService = {
	async pickPhoto() {
		return toPickedPhoto(await ImagePicker.launchImageLibraryAsync(PICKER_OPTIONS));
	},

	async takePhoto() {
		const { granted, status } = await ImagePicker.requestCameraPermissionsAsync();
		if (!granted) {
			throw new CameraPermissionError(`camera permission status is ${status}`);
		}
		return toPickedPhoto(await ImagePicker.launchCameraAsync(PICKER_OPTIONS));
	},
};

function toPickedPhoto({ canceled, assets }) {
	if (canceled) {
		return null;
	}
	const [{ uri, fileSize, mimeType }] = assets;
	// The server identifies the format from the content, but Android requires a type for each part.
	return { uri, sizeBytes: fileSize, file: { uri, name: "photo", type: mimeType ?? "image/jpeg" } };
}
