import { screen, waitFor } from "@testing-library/react-native";

import { navigationRef } from "../../../src/services/navigation/navigationRef";
import { useCartStore } from "../../../src/stores/useCartStore";
import { buildRestaurant } from "../../factories/restaurants";
import { buildTeam } from "../../factories/teams";
import { findButton } from "../../support/findButton";
import { enableAirplaneMode } from "../../support/network";
import { expectRoute, renderApp } from "../../support/renderApp";
import { RAMEN_LINE } from "../../support/renderCheckout";

const TEAM = buildTeam();
const RESTAURANT = buildRestaurant();
const NOTE_LABEL = "Drop-off note (optional)";

function renderStartRun({ params = { restaurantId: RESTAURANT.id }, ...state } = {}) {
	return renderApp({
		state: { teams: [TEAM], restaurants: [RESTAURANT], ...state },
		route: { name: "StartRun", params },
	});
}

test("Start run sends the form and replaces the screen with RunDetail", async () => {
	const { api, user } = await renderStartRun();
	await user.press(await findButton("Increase cutoff"));
	await user.paste(screen.getByLabelText(NOTE_LABEL), "Kitchen ");

	await user.press(await findButton("Start run"));

	await expectRoute("RunDetail");
	expect(navigationRef.getRootState().routes.map(({ name }) => name)).not.toContain("StartRun");
	expect(api.getRequests("POST /runs")[0].body).toMatchObject({
		teamId: TEAM.id,
		restaurantId: RESTAURANT.id,
		cutoffMinutes: 20,
		dropOffNote: "Kitchen",
	});
});

test.each([
	{ cartName: "the same restaurant's", cartRestaurant: RESTAURANT, expected: /^Finish my order/ },
	{
		cartName: "another restaurant's",
		cartRestaurant: buildRestaurant(),
		expected: /^Choose my food/,
	},
])("Start run with $cartName cart then offers $expected", async ({ cartRestaurant, expected }) => {
	useCartStore.getState().addLine(cartRestaurant, RAMEN_LINE);
	const { user } = await renderStartRun();

	await user.press(await findButton("Start run"));

	expect(await findButton(expected)).toBeOnTheScreen();
});

test("Start run requires a restaurant", async () => {
	const { user } = await renderStartRun({ params: {} });

	await user.press(await findButton("Start run"));

	expect(await screen.findByText("Choose where you're going")).toBeOnTheScreen();
});

test("Start run requires a choice among several teams", async () => {
	const { user } = await renderStartRun({
		teams: [TEAM, buildTeam({ name: "Sales" })],
	});

	await user.press(await findButton("Start run"));

	expect(await screen.findByText("Choose which team it's for")).toBeOnTheScreen();
});

test("Start run uses a team that was created from the form", async () => {
	const { api, user } = await renderStartRun({ teams: [] });
	await user.press(await findButton(/Create a team/));
	await user.paste(await screen.findByLabelText("Team name"), "Sales");
	await user.press(await findButton("Create"));
	await screen.findByRole("radio", { name: /Sales/, checked: true });

	await user.press(await findButton("Start run"));

	await expectRoute("RunDetail");
	expect(api.state.runs[0].teamId).toBe(api.state.teams[0].id);
});

test("the restaurant picker searches open restaurants and fills the field", async () => {
	const { api, user } = await renderStartRun({
		restaurants: [RESTAURANT, buildRestaurant({ name: "Forno" })],
	});
	await user.press(await findButton(/Change/));
	await user.paste(await screen.findByLabelText("Search near work"), "forno");
	await waitFor(() =>
		expect(api.getRequests("GET /restaurants").at(-1).query).toMatchObject({
			q: "forno",
			openNow: "true",
		}),
	);

	await user.press(await findButton(/Forno/));

	expect(await findButton(/Change/)).toHaveTextContent(/Forno/);
});

test("the restaurant picker disables a paused restaurant", async () => {
	const { user } = await renderStartRun({
		params: {},
		restaurants: [buildRestaurant({ unavailableReason: "paused" })],
	});

	await user.press(await findButton(/Choose a place/));

	expect(await findButton(/Kumo Noodle Bar/)).toBeDisabled();
});

test("cutoff_too_late offers the latest cutoff that fits", async () => {
	const { api, user } = await renderStartRun();
	api.failRoute("POST /runs", {
		status: 409,
		code: "cutoff_too_late",
		details: { maxCutoffMinutes: 8 },
	});
	await user.press(await findButton("Start run"));

	await user.press(await findButton("Use 5 min"));

	expect(screen.getByRole("radio", { name: "5 min" })).toBeChecked();
});

test("Back asks before it discards a drop-off note", async () => {
	const { user } = await renderStartRun();
	await user.paste(await screen.findByLabelText(NOTE_LABEL), "Kitchen");

	await user.press(await findButton("Back"));

	expect(await screen.findByText("Discard this run?")).toBeOnTheScreen();
});

test("Start run is disabled offline", async () => {
	const { api } = await renderStartRun();
	await findButton("Start run");

	enableAirplaneMode(api);

	await waitFor(() => expect(screen.getByRole("button", { name: "Start run" })).toBeDisabled());
});
