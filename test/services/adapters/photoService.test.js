import * as ImagePicker from "expo-image-picker";
import { Platform } from "react-native";

import { photoService } from "../../../src/services/adapters/photoService";

jest.mock("expo-image-picker");
jest.mock("../../../src/services/adapters/downscalePhoto", () => ({
	downscalePhoto: async (uri) => `${uri}.webp`,
}));

const GRANTED = { granted: true, canAskAgain: true, status: "granted" };
const UNDETERMINED = { granted: false, canAskAgain: true, status: "undetermined" };
const DENIED = { granted: false, canAskAgain: false, status: "denied" };

afterEach(() => jest.restoreAllMocks());

function mockPermissions({ camera, storage = GRANTED }) {
	ImagePicker.getCameraPermissionsAsync.mockResolvedValue(camera);
	ImagePicker.requestCameraPermissionsAsync.mockResolvedValue(camera);
	ImagePicker.getMediaLibraryPermissionsAsync.mockResolvedValue(storage);
	ImagePicker.requestMediaLibraryPermissionsAsync.mockResolvedValue(storage);
}

function mockAndroidApiLevel(apiLevel) {
	jest.replaceProperty(Platform, "OS", "android");
	jest.spyOn(Platform, "Version", "get").mockReturnValue(apiLevel);
}

test("pickPhoto returns the downscaled copy as a part for React Native's FormData", async () => {
	ImagePicker.launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: "file:///cache/1" }] });

	const { file } = await photoService.pickPhoto();

	expect(file).toEqual({ uri: "file:///cache/1.webp", name: "photo.webp", type: "image/webp" });
});

test("pickPhoto returns null if the user cancels", async () => {
	ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

	expect(await photoService.pickPhoto()).toBeNull();
});

test("takePhoto throws camera_refused without the camera permission", async () => {
	mockPermissions({ camera: DENIED });

	await expect(photoService.takePhoto()).rejects.toMatchObject({ code: "camera_refused" });
});

test("takePhoto throws storage_refused without the storage permission on Android 9", async () => {
	mockAndroidApiLevel(28);
	mockPermissions({ camera: GRANTED, storage: DENIED });

	await expect(photoService.takePhoto()).rejects.toMatchObject({ code: "storage_refused" });
});

test.each([
	{ camera: UNDETERMINED, expected: true },
	{ camera: GRANTED, expected: false },
	{ camera: DENIED, expected: false },
])(
	"willPromptForPermission is $expected if the camera is $camera.status",
	async ({ camera, expected }) => {
		mockPermissions({ camera });

		expect(await photoService.willPromptForPermission()).toBe(expected);
	},
);

test.each([
	[28, true],
	[29, false],
])(
	"willPromptForPermission without storage access at API level %d is %s",
	async (apiLevel, expected) => {
		mockAndroidApiLevel(apiLevel);
		mockPermissions({ camera: GRANTED, storage: UNDETERMINED });

		expect(await photoService.willPromptForPermission()).toBe(expected);
	},
);
