import { Platform } from "react-native";

/**
 * Returns the URL that opens a destination in the phone's maps app.
 * @param {{name: string, lat: number, lng: number}} destination
 */
export function buildDirectionsUrl({ name, lat, lng }) {
	if (Platform.OS === "ios") {
		return `https://maps.apple.com/?daddr=${lat},${lng}&dirflg=w`;
	}
	// Parentheses delimit the label, and encodeURIComponent doesn't escape them.
	const label = encodeURIComponent(name.replace(/[()]/g, ""));
	return `geo:0,0?q=${lat},${lng}(${label})`;
}
