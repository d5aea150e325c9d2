import { Image } from "expo-image";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";

import { DeviceError } from "./DeviceError";

// The size of the server's largest rendition.
const MAX_SIZE = { maxWidth: 1200, maxHeight: 1200 };

/**
 * Writes a WebP copy of the photo at `uri` that fits `MAX_SIZE`, and returns the copy's URI.
 * @param {string} uri
 * @returns {Promise<string>}
 * @throws {DeviceError} With the code `invalid_image`.
 */
export async function downscalePhoto(uri) {
	let decodedImage;
	let context;
	let renderedImage;
	try {
		// ImageManipulator would decode at full size, which takes 800 MB for 200 megapixels.
		decodedImage = await Image.loadAsync(uri, MAX_SIZE);
		context = ImageManipulator.manipulate(decodedImage);
		renderedImage = await context.renderAsync();
		const savedImage = await renderedImage.saveAsync({ format: SaveFormat.WEBP, compress: 0.9 });
		return savedImage.uri;
	} catch (error) {
		throw new DeviceError("invalid_image", `downscaling uri=${uri} failed: ${error.message}`);
	} finally {
		// This also keeps `context` reachable: on Android, its garbage collection cancels the render.
		[renderedImage, context, decodedImage].forEach((sharedObject) => sharedObject?.release());
	}
}
