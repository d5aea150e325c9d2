import { screen } from "@testing-library/react-native";

import { findButton } from "../../support/findButton";
import { expectRoute, renderApp } from "../../support/renderApp";

async function renderWithTypedName(displayName) {
	const app = await renderApp({ route: { name: "CustomerTabs", params: { screen: "Account" } } });
	await app.user.press(await findButton(/Sam Rivera/));
	await app.user.paste(await screen.findByLabelText("Your name"), displayName);
	return app;
}

test("Save returns to Account, which shows the new name", async () => {
	const { user } = await renderWithTypedName("Sam Okafor");

	await user.press(await findButton("Save"));

	await expectRoute("Account");
	expect(await screen.findByText("Sam Okafor")).toBeOnTheScreen();
});

test.each([
	["Maya Okafor", "Maya Okafor"],
	[" ", "Sam Rivera"],
])("the preview of the typed name %j shows %s", async (typedName, expectedName) => {
	await renderWithTypedName(typedName);

	expect(screen.getByText(expectedName)).toBeOnTheScreen();
});

test("a failed save shows the error and keeps the typed name", async () => {
	const { api, user } = await renderWithTypedName("Sam Okafor");
	api.failRoute("PATCH /account");

	await user.press(await findButton("Save"));

	expect(await screen.findByText(/Something went wrong/)).toBeOnTheScreen();
	expect(screen.getByLabelText("Your name")).toHaveDisplayValue("Sam Okafor");
});

test("Back with a changed name asks before discarding it", async () => {
	const { user } = await renderWithTypedName("Sam Okafor");

	await user.press(await findButton("Back"));

	expect(await screen.findByText("Discard your changes?")).toBeOnTheScreen();
});
