import { openSettings } from "expo-linking";

import { showToast } from "../stores/useToastStore";

export function openLocationSettings() {
	openSettings().catch(() =>
		showToast({
			title: "Couldn't open Settings",
			message: "Allow location for Swingby in your phone's settings.",
		}),
	);
}
