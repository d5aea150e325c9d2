import { openAppSettings } from "./openAppSettings";

export function openLocationSettings() {
	openAppSettings("location");
}
