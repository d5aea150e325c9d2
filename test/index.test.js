import "./support/asyncEnvironment";

import { render, screen } from "@testing-library/react-native";
import { registerRootComponent } from "expo";
import Constants from "expo-constants";

jest.mock("expo", () => ({ ...jest.requireActual("expo"), registerRootComponent: jest.fn() }));

// These packages access their native modules on import.
jest.mock("@react-native-community/datetimepicker", () => ({}));
jest.mock("expo-audio", () => ({}));
jest.mock("expo-notifications", () => ({ setNotificationHandler: jest.fn() }));
jest.mock("react-native-maps", () => ({}));

// For a missing key, jest-expo resolves with undefined, and a device with null.
jest.mock("expo-secure-store", () => ({ getItemAsync: async () => null }));

// With a cold cache, the first render of a screen also transforms its modules.
const START_TIMEOUT_MS = 90_000;

/** Runs index.js without a network, and returns the component that it registers. */
function loadRootComponent() {
	Constants.expoConfig.extra = { apiUrl: "https://api.test", cardVaultUrl: "https://vault.test" };
	globalThis.fetch = jest.fn().mockRejectedValue(new Error("fetch is disabled in this test"));
	require("../index");
	return registerRootComponent.mock.lastCall[0];
}

test("the production entry opens the sign-in screen without a stored session", async () => {
	const RootComponent = loadRootComponent();

	render(<RootComponent />);

	expect(
		await screen.findByLabelText("Your e-mail", {}, { timeout: START_TIMEOUT_MS }),
	).toBeOnTheScreen();
});
