import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { setStringAsync } from "expo-clipboard";

import { buildRun } from "../../factories/runs";
import { buildTeam, buildTeamMember } from "../../factories/teams";
import { findButton } from "../../support/findButton";
import { expectRoute, renderApp } from "../../support/renderApp";

jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn(async () => true) }));

const REMOVE_ROUTE = "DELETE /teams/{team_id}/members/{user_id}";
const TEAM = buildTeam();

function renderTeam({ team = TEAM, pushPermission, ...state } = {}) {
	return renderApp({
		state: { teams: [team], teamMembers: [buildTeamMember()], ...state },
		route: { name: "Team", params: { teamId: team.id } },
		pushPermission,
	});
}

async function renderMembers(state) {
	const app = await renderTeam(state);
	await app.user.press(await screen.findByRole("tab", { name: "Members" }));
	return app;
}

async function renderInviteSheet(state) {
	const app = await renderTeam(state);
	await app.user.press(await findButton("Invite to Design team"));
	return app;
}

test.each([1, 2])("Team with memberCount=%i lists its finished runs", async (memberCount) => {
	await renderTeam({
		team: { ...TEAM, memberCount },
		runs: [buildRun({ teamId: TEAM.id, state: "collected" })],
	});

	expect(await screen.findByText(/Kumo Noodle Bar/)).toBeOnTheScreen();
});

test("Team shows the invite code at once to its only member", async () => {
	await renderTeam({ team: buildTeam({ memberCount: 1 }) });

	expect(await screen.findByLabelText("Invite code D E S K 2 4")).toBeOnTheScreen();
});

test("Team offers notifications to a member who has not been asked", async () => {
	await renderTeam({ pushPermission: "undetermined" });

	expect(await findButton("Turn on notifications")).toBeOnTheScreen();
});

test("Start a run passes the team to StartRun", async () => {
	const { user } = await renderTeam();

	await user.press(await findButton("Start a run"));

	await expectRoute("StartRun", { teamId: TEAM.id });
});

test("Copy code writes the code to the clipboard", async () => {
	const { user } = await renderInviteSheet();

	await user.press(await findButton("Copy code"));

	expect(await findButton("Copied")).toBeOnTheScreen();
	expect(setStringAsync).toHaveBeenCalledWith("DESK24");
});

test("Share invite shares the code and a swingby:// link", async () => {
	const { services, user } = await renderInviteSheet();

	await user.press(await findButton("Share invite"));

	expect(services.sharingService.shareText.mock.lastCall[0].text).toMatch(
		/code DESK24.*swingby:\/\/join\/DESK24$/s,
	);
});

test("Get a new code shows the new code after a confirmation", async () => {
	const { api, user } = await renderInviteSheet();

	await user.press(await findButton("Get a new code"));
	await user.press(await findButton("Replace code"));

	await waitFor(() => expect(screen.queryAllByText("DESK24")).toEqual([]));
	expect(screen.getByLabelText(/^Invite code/)).toHaveTextContent(
		`Invite code${api.state.teams[0].inviteCode}`,
	);
});

test("Get a new code is absent for a member who is not the owner", async () => {
	await renderInviteSheet({ team: buildTeam({ isOwner: false }) });

	await findButton("Copy code");
	expect(screen.queryByText("Get a new code")).not.toBeOnTheScreen();
});

test("the member list requests the next page at its end", async () => {
	const teamMembers = Array.from({ length: 30 }, (_, index) =>
		buildTeamMember({ displayName: `Member ${index}` }),
	);
	const { api } = await renderMembers({ teamMembers });

	fireEvent(await screen.findByText("Member 0"), "endReached");

	await waitFor(() =>
		expect(api.getRequests("GET /teams/{team_id}/members").at(-1).query).toEqual({ cursor: "20" }),
	);
});

test("Remove deletes the member after a confirmation", async () => {
	const { user } = await renderMembers();

	await user.press(await findButton("Remove Maya Okafor"));
	await user.press(await findButton("Remove from team"));

	await waitFor(() => expect(screen.queryByText("Maya Okafor")).not.toBeOnTheScreen());
});

test("Remove is absent for a member who is not the owner", async () => {
	await renderMembers({ team: buildTeam({ isOwner: false }) });

	await screen.findByText("Maya Okafor");
	expect(screen.queryByLabelText("Remove Maya Okafor")).not.toBeOnTheScreen();
});

test("Leave removes the user and closes the screen", async () => {
	const { api, user } = await renderTeam();

	await user.press(await findButton("Leave"));
	await user.press(await findButton("Leave team"));

	await expectRoute("Home");
	expect(api.getRequests(REMOVE_ROUTE)[0].params.user_id).toBe(api.state.account.id);
});

test("Leave shows the error after a failure", async () => {
	const { api, user } = await renderTeam();
	api.failRoute(REMOVE_ROUTE);

	await user.press(await findButton("Leave"));
	await user.press(await findButton("Leave team"));

	expect(await screen.findByText(/Something went wrong/)).toBeOnTheScreen();
});

test("a user who is removed while viewing the team sees a notice instead of the team", async () => {
	const { api } = await renderInviteSheet();

	api.state.teams = [];
	await act(async () => api.events.publish({ type: "team", id: TEAM.id }));

	expect(await screen.findByText("You're no longer in Design team")).toBeOnTheScreen();
	expect(screen.queryByText("DESK24")).not.toBeOnTheScreen();
});
