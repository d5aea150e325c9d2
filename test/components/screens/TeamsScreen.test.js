import { act, fireEvent, screen } from "@testing-library/react-native";
import { RefreshControl } from "react-native";

import { buildRun } from "../../factories/runs";
import { buildTeam } from "../../factories/teams";
import { findButton } from "../../support/findButton";
import { expectRoute, renderApp } from "../../support/renderApp";

function renderTeams(state) {
	return renderApp({ state, route: { name: "CustomerTabs", params: { screen: "Teams" } } });
}

async function submitTeamName(user, name) {
	await user.press(await findButton("Create team"));
	await user.paste(await screen.findByLabelText("Team name"), name);
	await user.press(await findButton("Create"));
}

test("Teams explains runs to a user without a team", async () => {
	await renderTeams();

	expect(await screen.findByText("One walks, everyone eats")).toBeOnTheScreen();
});

test("Teams shows the active runs", async () => {
	await renderTeams({ teams: [buildTeam()], runs: [buildRun()] });

	expect(await screen.findByText(/Kumo Noodle Bar/)).toBeOnTheScreen();
});

test("a team event updates the list", async () => {
	const team = buildTeam({ isOwner: false });
	const { api } = await renderTeams({ teams: [team] });
	await screen.findByText("4 members");

	api.state.teams[0].memberCount = 5;
	await act(async () => api.events.publish({ type: "team", id: team.id }));

	expect(await screen.findByText("5 members")).toBeOnTheScreen();
});

test("Create team sends the name with a proposed code, and opens the team", async () => {
	const { api, user } = await renderTeams();

	await submitTeamName(user, " Sales ");

	await expectRoute("Team");
	expect(api.getRequests("POST /teams")[0].body).toEqual({
		id: expect.any(String),
		name: "Sales",
		inviteCode: expect.stringMatching(/^\w{6}$/),
	});
});

test("Create team rejects a blank name", async () => {
	const { user } = await renderTeams();

	await submitTeamName(user, "  ");

	expect(await screen.findByText("Give your team a name")).toBeOnTheScreen();
});

test("Create team keeps the name after a failure", async () => {
	const { api, user } = await renderTeams();
	api.failRoute("POST /teams");

	await submitTeamName(user, "Sales");

	expect(await screen.findByText(/Something went wrong/)).toBeOnTheScreen();
	expect(screen.getByLabelText("Team name")).toHaveDisplayValue("Sales");
});

test.each([
	{ secondName: "Sales", expectedIdCount: 1 },
	{ secondName: "Support", expectedIdCount: 2 },
])(
	"Create team sends $expectedIdCount distinct ids if Sales fails and $secondName follows",
	async ({ secondName, expectedIdCount }) => {
		const { api, user } = await renderTeams();
		const restoreRoute = api.failRoute("POST /teams");
		await submitTeamName(user, "Sales");
		await screen.findByText(/Something went wrong/);
		restoreRoute();
		await user.paste(screen.getByLabelText("Team name"), secondName);

		await user.press(await findButton("Create"));

		await expectRoute("Team");
		const teamIds = api.getRequests("POST /teams").map(({ body }) => body.id);
		expect(new Set(teamIds).size).toBe(expectedIdCount);
	},
);

test("Invite on a team's card shows its code", async () => {
	const { user } = await renderTeams({ teams: [buildTeam()] });

	await user.press(await findButton("Invite to Design team"));

	expect(await screen.findByText("DESK24")).toBeOnTheScreen();
});

test("pull to refresh shows a new run", async () => {
	const { api } = await renderTeams({ teams: [buildTeam()] });
	await screen.findByText("Design team");
	api.state.runs = [buildRun()];

	fireEvent(screen.UNSAFE_getAllByType(RefreshControl).at(-1), "refresh");

	expect(await screen.findByText("Happening now")).toBeOnTheScreen();
});
