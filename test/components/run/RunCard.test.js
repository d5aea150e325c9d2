import { screen, waitFor } from "@testing-library/react-native";

import { buildOrder } from "../../factories/orders";
import { buildRun } from "../../factories/runs";
import { buildTimestamp } from "../../factories/time";
import { expectRoute, renderApp } from "../../support/renderApp";
import { findButton } from "../../support/renderCheckout";

test("Join joins the run and opens RunDetail", async () => {
	const run = buildRun();
	const { api, user } = await renderApp({ state: { runs: [run] } });

	await user.press(await findButton("Join"));

	await expectRoute("RunDetail", { runId: run.id });
	await waitFor(() => expect(api.state.runs[0].hasJoined).toBe(true));
});

test("an open run past its cutoff has no Join button", async () => {
	await renderApp({ state: { runs: [buildRun({ cutoffAt: buildTimestamp(-1) })] } });

	expect(await screen.findByText("Closing")).toBeOnTheScreen();
	expect(screen.queryByRole("button", { name: "Join" })).toBeNull();
});

test("on Home, a run's card replaces the card of the user's order in it", async () => {
	const run = buildRun({ hasJoined: true, hasOrdered: true });
	await renderApp({
		state: { runs: [run], orders: [buildOrder({ runId: run.id }), buildOrder()] },
	});

	expect(await screen.findByText("You're in")).toBeOnTheScreen();
	expect(await screen.findAllByText("Order placed")).toHaveLength(1);
});
