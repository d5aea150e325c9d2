import { fireEvent, screen } from "@testing-library/react-native";

/** Makes the mounted CodeScanner read `text`. */
export async function scanCode(text) {
	fireEvent(await screen.findByLabelText("Scanned text"), "submitEditing", {
		nativeEvent: { text },
	});
}
