import { focusManager } from "@tanstack/react-query";
import { useEffect } from "react";
import { AppState } from "react-native";

/** Reports the foreground state to TanStack Query, which refetches active queries on return. */
export function useAppFocus() {
	useEffect(() => {
		// Android can recreate the activity, which remounts the app after its change to "active".
		updateFocus(AppState.currentState);
		const subscription = AppState.addEventListener("change", updateFocus);
		return () => subscription.remove();
	}, []);
}

// iOS is "inactive" under a system prompt, while the app and its connections keep running.
function updateFocus(appState) {
	focusManager.setFocused(appState !== "background");
}
