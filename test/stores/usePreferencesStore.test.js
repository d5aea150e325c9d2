import AsyncStorage from "@react-native-async-storage/async-storage";

import { usePreferencesStore } from "../../src/stores/usePreferencesStore";

test("setThemePreference persists themePreference", async () => {
	await usePreferencesStore.getState().setThemePreference("dark");

	const { state } = JSON.parse(await AsyncStorage.getItem("swingby.preferences"));
	expect(state.themePreference).toBe("dark");
});
