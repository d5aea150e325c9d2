import { act, renderHook } from "@testing-library/react-native";

import { DARK_THEME } from "../../src/constants/theme";
import { useThemedStyles } from "../../src/hooks/useThemedStyles";
import { usePreferencesStore } from "../../src/stores/usePreferencesStore";

function createStyleSheet({ colors }) {
	return { label: { color: colors.text } };
}

test("useThemedStyles shares one style sheet between component instances", () => {
	const firstInstance = renderHook(() => useThemedStyles(createStyleSheet));
	const secondInstance = renderHook(() => useThemedStyles(createStyleSheet));

	expect(secondInstance.result.current).toBe(firstInstance.result.current);
});

test("useThemedStyles returns the new theme's style sheet after a theme change", async () => {
	usePreferencesStore.setState({ themePreference: "light" });
	const { result } = renderHook(() => useThemedStyles(createStyleSheet));

	await act(async () => usePreferencesStore.getState().setThemePreference("dark"));

	expect(result.current.label.color).toBe(DARK_THEME.colors.text);
});
