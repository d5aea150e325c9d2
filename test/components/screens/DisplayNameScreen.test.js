import { screen } from "@testing-library/react-native";

import { buildAccount } from "../../factories/account";
import { expectRoute, renderApp } from "../../support/renderApp";

function renderDisplayNameScreen() {
	return renderApp({ state: { account: buildAccount({ displayName: "" }), savedPlaces: [] } });
}

async function submitName(user, displayName) {
	await user.paste(screen.getByLabelText("Your name"), displayName);
	await user.press(screen.getByRole("button", { name: "Continue" }));
}

test("saves the trimmed name and continues to PlacesSetup", async () => {
	const { api, user } = await renderDisplayNameScreen();

	await submitName(user, " Pat O'Neil ");

	await expectRoute("PlacesSetup");
	expect(api.state.account.displayName).toBe("Pat O'Neil");
});

test("rejects a name of only spaces", async () => {
	const { user } = await renderDisplayNameScreen();

	await submitName(user, "  ");

	expect(await screen.findByRole("alert")).toHaveTextContent("Enter your name");
});

test("shows a failed save and keeps the name", async () => {
	const { api, user } = await renderDisplayNameScreen();
	api.disconnectRoute("PATCH /account");

	await submitName(user, "Pat");

	expect(await screen.findByRole("alert")).toHaveTextContent(/can't reach Swingby/);
	expect(screen.getByLabelText("Your name")).toHaveDisplayValue("Pat");
});

test("Use another e-mail returns to SignIn", async () => {
	const { user } = await renderDisplayNameScreen();

	await user.press(screen.getByRole("button", { name: "Use another e-mail" }));

	await expectRoute("SignIn");
});
