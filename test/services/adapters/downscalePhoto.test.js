import { Image } from "expo-image";
import { ImageManipulator } from "expo-image-manipulator";

import { downscalePhoto } from "../../../src/services/adapters/downscalePhoto";

jest.mock("expo-image", () => ({ Image: { loadAsync: jest.fn() } }));
jest.mock("expo-image-manipulator", () => ({
	ImageManipulator: { manipulate: jest.fn() },
	SaveFormat: { WEBP: "webp" },
}));

const ORIGINAL_URI = "file:///cache/original.heic";

let release;

beforeEach(() => {
	release = jest.fn();
	const saveAsync = async ({ format }) => ({ uri: `file:///cache/copy.${format}` });
	Image.loadAsync.mockResolvedValue({ release });
	ImageManipulator.manipulate.mockReturnValue({
		release,
		renderAsync: async () => ({ release, saveAsync }),
	});
});

test("downscalePhoto decodes the photo at no more than 1200 pixels a side", async () => {
	await downscalePhoto(ORIGINAL_URI);

	expect(Image.loadAsync).toHaveBeenCalledWith(ORIGINAL_URI, { maxWidth: 1200, maxHeight: 1200 });
});

test("downscalePhoto returns the URI of a WebP copy", async () => {
	expect(await downscalePhoto(ORIGINAL_URI)).toBe("file:///cache/copy.webp");
});

test("downscalePhoto throws invalid_image for a file that can't be decoded", async () => {
	Image.loadAsync.mockRejectedValueOnce(new Error("Failed to load an image"));

	await expect(downscalePhoto(ORIGINAL_URI)).rejects.toMatchObject({ code: "invalid_image" });
});

test("downscalePhoto releases both images and the context", async () => {
	await downscalePhoto(ORIGINAL_URI);

	expect(release).toHaveBeenCalledTimes(3);
});
