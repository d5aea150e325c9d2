import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { useContext } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

/** Returns the bottom safe-area inset, or 0 inside a tab navigator, whose tab bar covers it. */
export function useBottomInset() {
	const insets = useSafeAreaInsets();
	const isInsideTabs = useContext(BottomTabBarHeightContext) !== undefined;

	return isInsideTabs ? 0 : insets.bottom;
}
