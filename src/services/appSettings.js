import { openSettings } from "expo-linking";

import { showToast } from "../stores/useToastStore";

/** @param {string} permissionName Shown to the user if the system settings fail to open. */
export function openAppSettings(permissionName) {
	openSettings().catch(() =>
		showToast({
			title: "Couldn't open Settings",
			message: `Allow ${permissionName} for Swingby in your phone's settings.`,
		}),
	);
}

export function openCameraSettings() {
	openAppSettings("the camera");
}

export function openLocationSettings() {
	openAppSettings("location");
}
