import { Image } from "expo-image";

import { downscalePhoto } from "../../../src/services/adapters/downscalePhoto";

jest.mock("expo-image", () => ({ Image: { loadAsync: jest.fn() } }));
jest.mock("expo-image-manipulator", () => {
	const saveAsync = async ({ format }) => ({ uri: `file:///cache/copy.${format}` });
	return {
		ImageManipulator: { manipulate: () => ({ renderAsync: async () => ({ saveAsync }) }) },
		SaveFormat: { WEBP: "webp" },
	};
});

const ORIGINAL_URI = "file:///cache/original.heic";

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
