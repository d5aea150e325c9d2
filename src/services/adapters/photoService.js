import * as ImagePicker from "expo-image-picker";
import { Platform } from "react-native";

import { DeviceError } from "./DeviceError";
import { downscalePhoto } from "./downscalePhoto";

const ANDROID_10_API_LEVEL = 29;
const PICKER_OPTIONS = { mediaTypes: "images" };
const IS_WRITE_ONLY = true;

/**
 * @typedef {object} PickedPhoto
 * @property {string} uri A local URI for display.
 * @property {import("./sendUpload").FormDataFile} file
 *
 * @typedef {object} PhotoService
 * @property {() => Promise<PickedPhoto | null>} pickPhoto Opens the system's photo picker, which
 *   needs no permission. Resolves with null if the user cancels.
 * @property {() => Promise<PickedPhoto | null>} takePhoto The same for the camera. Requests its
 *   permissions, and throws a `DeviceError` with `camera_refused` or `storage_refused`.
 * @property {() => Promise<boolean>} willPromptForPermission Whether `takePhoto` would show one of
 *   the system's permission prompts.
 */

/** @type {PhotoService} */
export const photoService = {
	async pickPhoto() {
		return toPickedPhoto(await ImagePicker.launchImageLibraryAsync(PICKER_OPTIONS));
	},

	async takePhoto() {
		assertGranted("camera", await ImagePicker.requestCameraPermissionsAsync());
		if (isStoragePermissionRequired()) {
			assertGranted(
				"storage",
				await ImagePicker.requestMediaLibraryPermissionsAsync(IS_WRITE_ONLY),
			);
		}
		return toPickedPhoto(await ImagePicker.launchCameraAsync(PICKER_OPTIONS));
	},

	async willPromptForPermission() {
		const permissions = [await ImagePicker.getCameraPermissionsAsync()];
		if (isStoragePermissionRequired()) {
			permissions.push(await ImagePicker.getMediaLibraryPermissionsAsync(IS_WRITE_ONLY));
		}
		return permissions.some(({ granted, canAskAgain }) => !granted && canAskAgain);
	},
};

// expo-image-picker doesn't open the camera without it before Android 10.
function isStoragePermissionRequired() {
	return Platform.OS === "android" && Platform.Version < ANDROID_10_API_LEVEL;
}

function assertGranted(permissionName, { granted, status }) {
	if (!granted) {
		throw new DeviceError(
			`${permissionName}_refused`,
			`${permissionName} permission status is ${status}`,
		);
	}
}

async function toPickedPhoto({ canceled, assets }) {
	if (canceled) {
		return null;
	}
	const uri = await downscalePhoto(assets[0].uri);
	return { uri, file: { uri, name: "photo.webp", type: "image/webp" } };
}
