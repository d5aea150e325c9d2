import { useWindowDimensions } from "react-native";

const WINDOW_HEIGHT_FRACTION = 0.13;

/** Returns the height of CoverLayout's cover between the title bar and the unscrolled content. */
export function useExposedCoverHeight() {
	return Math.round(useWindowDimensions().height * WINDOW_HEIGHT_FRACTION);
}
