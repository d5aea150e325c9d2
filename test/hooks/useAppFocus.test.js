import { focusManager } from "@tanstack/react-query";
import { renderHook } from "@testing-library/react-native";

import { useAppFocus } from "../../src/hooks/useAppFocus";
import { emitAppState } from "../support/appState";

test.each([
	["active", true],
	["inactive", true],
	["background", false],
])("useAppFocus reports the app state %s as isFocused=%s", (appState, expectedIsFocused) => {
	renderHook(useAppFocus);

	emitAppState(appState);

	expect(focusManager.isFocused()).toBe(expectedIsFocused);
});

test("useAppFocus reports a return to the foreground that preceded its mount", () => {
	focusManager.setFocused(false);

	renderHook(useAppFocus);

	expect(focusManager.isFocused()).toBe(true);
});
