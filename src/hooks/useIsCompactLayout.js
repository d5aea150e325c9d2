import { useWindowDimensions } from "react-native";

const COMPACT_BREAKPOINT_WIDTH = 330;

/** Returns whether the window, at the current font scale, is too narrow for a badge beside other content. */
export function useIsCompactLayout() {
	const { width, fontScale } = useWindowDimensions();
	return width / fontScale < COMPACT_BREAKPOINT_WIDTH;
}
