import { focusManager } from "@tanstack/react-query";
import { act, screen } from "@testing-library/react-native";
import { getStringAsync } from "expo-clipboard";
import { Linking } from "react-native";

import { findButton } from "../../support/findButton";
import { expectRoute, renderApp } from "../../support/renderApp";

jest.mock("expo-clipboard", () => ({ getStringAsync: jest.fn() }));

const PREVIEW_ROUTE = "POST /teams/preview";
const JOIN_ROUTE = "POST /teams/join";

function renderJoinTeam(params) {
	return renderApp({ route: { name: "JoinTeam", params } });
}

async function enterCode(user, text) {
	await user.paste(await screen.findByLabelText("Invite code"), text);
}

test("a complete code shows its team without a press", async () => {
	const { user } = await renderJoinTeam();

	await enterCode(user, "DESK24");

	expect(await screen.findByText("Join Design team?")).toBeOnTheScreen();
	expect(screen.getByText(/4 members/)).toBeOnTheScreen();
});

test("Join team sends the normalized code and opens the team", async () => {
	const { api, user } = await renderJoinTeam();
	await enterCode(user, " des-k24 ");

	await user.press(await findButton("Join team"));

	await expectRoute("Team");
	expect(api.getRequests(JOIN_ROUTE)[0].body).toEqual({ inviteCode: "DESK24" });
});

test("Join team shows the reason for a refusal", async () => {
	const { api, user } = await renderJoinTeam({ inviteCode: "DESK24" });
	api.failRoute(JOIN_ROUTE, { status: 404, code: "invalid_invite_code" });

	await user.press(await findButton("Join team"));

	expect(await screen.findByText(/No team has that code/)).toBeOnTheScreen();
});

test("Find team rejects an incomplete code without a request", async () => {
	const { api, user } = await renderJoinTeam();
	await enterCode(user, "DESK");

	await user.press(await findButton("Find team"));

	expect(await screen.findByText("A code has 6 letters and numbers")).toBeOnTheScreen();
	expect(api.getRequests(PREVIEW_ROUTE)).toEqual([]);
});

test.each([
	{ status: 404, code: "invalid_invite_code", expected: /No team has that code/ },
	{ status: 429, code: "rate_limited", expected: /Too many tries/ },
])("the field explains $code and keeps the code", async ({ status, code, expected }) => {
	const { api, user } = await renderJoinTeam();
	api.failRoute(PREVIEW_ROUTE, { status, code });

	await enterCode(user, "DESK25");

	expect(await screen.findByText(expected)).toBeOnTheScreen();
	expect(screen.getByLabelText("Invite code")).toHaveDisplayValue("DESK25");
});

test("Find team repeats a failed preview", async () => {
	const { api, user } = await renderJoinTeam();
	const restoreRoute = api.failRoute(PREVIEW_ROUTE);
	await enterCode(user, "DESK24");
	await screen.findByText(/Something went wrong/);
	restoreRoute();

	await user.press(await findButton("Find team"));

	expect(await screen.findByText("Join Design team?")).toBeOnTheScreen();
});

test("the preview is not repeated when the app returns to the foreground", async () => {
	const { api } = await renderJoinTeam({ inviteCode: "DESK24" });
	await screen.findByText("Join Design team?");

	await act(async () => focusManager.onFocus());

	expect(api.getRequests(PREVIEW_ROUTE)).toHaveLength(1);
});

test("Paste previews the code of a copied link", async () => {
	getStringAsync.mockResolvedValueOnce("Join us: swingby://join/DESK24");
	const { api, user } = await renderJoinTeam();

	await user.press(await findButton("Paste a code or link"));

	await screen.findByText("Join Design team?");
	expect(api.getRequests(PREVIEW_ROUTE)[0].body).toEqual({ inviteCode: "DESK24" });
});

test("an opened link names its team and does not join it", async () => {
	Linking.getInitialURL.mockResolvedValueOnce("swingby://join/desk24");

	const { api } = await renderApp();

	expect(await screen.findByText("Join Design team?")).toBeOnTheScreen();
	expect(api.getRequests(JOIN_ROUTE)).toEqual([]);
});
