import { useColorScheme } from "react-native";

import { DARK_THEME, LIGHT_THEME } from "../constants/theme";
import { usePreferencesStore } from "../stores/usePreferencesStore";

/**
 * Returns the theme for the system color scheme, unless themePreference overrides it.
 *
 * @returns {import("../constants/theme").Theme}
 */
export function useAppTheme() {
	const systemColorScheme = useColorScheme();
	const themePreference = usePreferencesStore((state) => state.themePreference);
	const colorScheme = themePreference === "system" ? systemColorScheme : themePreference;

	return colorScheme === "dark" ? DARK_THEME : LIGHT_THEME;
}
