import { useWindowDimensions } from "react-native";

import { useIsKeyboardVisible } from "./useIsKeyboardVisible";

// A shorter window can't hold a preview, the fields and the keyboard together.
const MIN_TALL_WINDOW_HEIGHT = 780;

/** Returns false while a preview above a form would push its fields behind the keyboard. */
export function useIsFormPreviewVisible() {
	const isKeyboardVisible = useIsKeyboardVisible();
	const isTallWindow = useWindowDimensions().height >= MIN_TALL_WINDOW_HEIGHT;

	return isTallWindow || !isKeyboardVisible;
}
