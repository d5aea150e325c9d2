import { launchImageLibraryAsync, requestCameraPermissionsAsync } from "expo-image-picker";

import { photoService } from "../../../src/services/adapters/photoService";

jest.mock("expo-image-picker", () => ({
	launchImageLibraryAsync: jest.fn(),
	requestCameraPermissionsAsync: jest.fn(),
	UIImagePickerPreferredAssetRepresentationMode: { Compatible: "compatible" },
}));

test("pickPhoto returns a part for React Native's FormData", async () => {
	const uri = "file:///cache/1.png";
	launchImageLibraryAsync.mockResolvedValue({
		canceled: false,
		assets: [{ uri, mimeType: "image/png" }],
	});

	expect((await photoService.pickPhoto()).file).toEqual({ uri, name: "photo", type: "image/png" });
});

test("pickPhoto returns null if the user cancels", async () => {
	launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

	expect(await photoService.pickPhoto()).toBeNull();
});

test("takePhoto throws camera_refused without the permission", async () => {
	requestCameraPermissionsAsync.mockResolvedValue({ granted: false, status: "denied" });

	await expect(photoService.takePhoto()).rejects.toMatchObject({ code: "camera_refused" });
});
