import { screen } from "@testing-library/react-native";
import { getStringAsync } from "expo-clipboard";
import { Linking } from "react-native";

import { expectRoute, renderApp } from "../../support/renderApp";
import { findButton } from "../../support/renderCheckout";

jest.mock("expo-clipboard", () => ({ getStringAsync: jest.fn() }));

const JOIN_ROUTE = "POST /teams/join";

function renderJoinTeam() {
	return renderApp({ route: { name: "JoinTeam" } });
}

async function submitCode(user, text) {
	await user.paste(await screen.findByLabelText("Invite code"), text);
	await user.press(await findButton("Join team"));
}

test("Join team normalizes the code and opens the team", async () => {
	const { api, user } = await renderJoinTeam();

	await submitCode(user, " des-k24 ");

	await expectRoute("Team");
	expect(api.getRequests(JOIN_ROUTE)[0].body).toEqual({ inviteCode: "DESK24" });
});

test("Join team rejects an incomplete code without a request", async () => {
	const { api, user } = await renderJoinTeam();

	await submitCode(user, "DESK");

	expect(await screen.findByText("A code has 6 letters and numbers")).toBeOnTheScreen();
	expect(api.getRequests(JOIN_ROUTE)).toEqual([]);
});

test.each([
	{ status: 404, code: "invalid_invite_code", expected: /No team has that code/ },
	{ status: 429, code: "rate_limited", expected: /Too many tries/ },
])("Join team explains $code and keeps the code", async ({ status, code, expected }) => {
	const { api, user } = await renderJoinTeam();
	api.failRoute(JOIN_ROUTE, { status, code });

	await submitCode(user, "DESK25");

	expect(await screen.findByText(expected)).toBeOnTheScreen();
	expect(screen.getByLabelText("Invite code")).toHaveDisplayValue("DESK25");
});

test("Paste fills in the code of a copied link", async () => {
	getStringAsync.mockResolvedValueOnce("Join us: swingby://join/DESK24");
	const { user } = await renderJoinTeam();

	await user.press(await findButton("Paste"));

	expect(await screen.findByDisplayValue("DESK24")).toBeOnTheScreen();
});

test("an opened link asks before any request", async () => {
	Linking.getInitialURL.mockResolvedValueOnce("swingby://join/desk24");

	const { api } = await renderApp();

	expect(await screen.findByText("Join this team?")).toBeOnTheScreen();
	expect(screen.getByLabelText("Invite code")).toHaveDisplayValue("DESK24");
	expect(api.getRequests(JOIN_ROUTE)).toEqual([]);
});
