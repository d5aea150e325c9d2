import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { renderHook } from "@testing-library/react-native";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";

import { useBottomInset } from "../../src/hooks/useBottomInset";

test.each([
	[undefined, 34],
	[83, 0],
])("useBottomInset with tab bar height %s returns %i", (tabBarHeight, expectedInset) => {
	const { result } = renderHook(useBottomInset, {
		wrapper: ({ children }) => (
			<SafeAreaInsetsContext value={{ top: 47, bottom: 34, left: 0, right: 0 }}>
				<BottomTabBarHeightContext value={tabBarHeight}>{children}</BottomTabBarHeightContext>
			</SafeAreaInsetsContext>
		),
	});

	expect(result.current).toBe(expectedInset);
});
