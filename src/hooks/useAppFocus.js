import { focusManager } from "@tanstack/react-query";
import { useEffect } from "react";
import { AppState } from "react-native";

/** Reports the foreground state to TanStack Query, which refetches active queries on return. */
export function useAppFocus() {
	useEffect(() => {
		// iOS is "inactive" under a system prompt, while the app and its connections keep running.
		const subscription = AppState.addEventListener("change", (appState) =>
			focusManager.setFocused(appState !== "background"),
		);
		return () => subscription.remove();
	}, []);
}
