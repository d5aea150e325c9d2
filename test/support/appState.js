import { AppState } from "react-native";

beforeEach(() => {
	AppState.currentState = "active";
	AppState.addEventListener.mockClear();
});

/** @param {"active" | "inactive" | "background"} appState */
export function emitAppState(appState) {
	AppState.currentState = appState;
	for (const [, listener] of AppState.addEventListener.mock.calls) {
		listener(appState);
	}
}
