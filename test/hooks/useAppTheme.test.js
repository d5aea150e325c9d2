import { renderHook } from "@testing-library/react-native";
import { useColorScheme } from "react-native";

import { useAppTheme } from "../../src/hooks/useAppTheme";
import { usePreferencesStore } from "../../src/stores/usePreferencesStore";

test.each([
	["system", "dark", true],
	["system", "light", false],
	["light", "dark", false],
	["dark", "light", true],
])(
	"useAppTheme with preference %s on a %s system has isDark=%s",
	(themePreference, systemColorScheme, expectedIsDark) => {
		useColorScheme.mockReturnValue(systemColorScheme);
		usePreferencesStore.setState({ themePreference });

		const { result } = renderHook(useAppTheme);

		expect(result.current.isDark).toBe(expectedIsDark);
	},
);
