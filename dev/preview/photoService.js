import { pickBrowserFile } from "./pickBrowserFile";

let hasCameraPermission = false;

async function pickPhoto() {
	const file = await pickBrowserFile("image/*");
	return file && { uri: URL.createObjectURL(file), file };
}

/**
 * Uses a file input for both the library and the camera.
 * @type {import("../../src/services/adapters/photoService").PhotoService}
 */
export const photoService = {
	pickPhoto,
	takePhoto() {
		hasCameraPermission = true;
		return pickPhoto();
	},
	willPromptForPermission: async () => !hasCameraPermission,
};
