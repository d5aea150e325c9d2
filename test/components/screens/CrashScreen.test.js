import { screen } from "@testing-library/react-native";

import { expectRoute, renderApp } from "../../support/renderApp";

jest.mock("../../../src/components/screens/WalletScreen", () => ({
	__esModule: true,
	default() {
		throw new Error("render failed");
	},
}));

let consoleErrorSpy;

// React logs each error that a boundary catches.
beforeEach(() => {
	consoleErrorSpy = jest.spyOn(console, "error").mockImplementation(() => {});
});

afterEach(() => consoleErrorSpy.mockRestore());

test("a render error shows the recovery screen", async () => {
	await renderApp({ route: { name: "Wallet" } });

	expect(screen.getByRole("heading", { name: "Something went wrong" })).toBeOnTheScreen();
});

test("Start again returns to Home", async () => {
	const { user } = await renderApp({ route: { name: "Wallet" } });

	await user.press(screen.getByRole("button", { name: "Start again" }));

	await expectRoute("Home");
});
