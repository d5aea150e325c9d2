import { screen } from "@testing-library/react-native";

import { useCartStore } from "../../../src/stores/useCartStore";
import { buildOrder } from "../../factories/orders";
import { buildRun } from "../../factories/runs";
import { buildTimestamp } from "../../factories/time";
import { findButton } from "../../support/findButton";
import { expectRoute, renderApp } from "../../support/renderApp";

test("Join opens the menu with the cart attached to the run", async () => {
	const run = buildRun();
	const { user } = await renderApp({ state: { runs: [run], restaurants: [run.restaurant] } });

	await user.press(await findButton("Join"));

	await expectRoute("Restaurant", { restaurantId: run.restaurantId });
	expect(useCartStore.getState().run.id).toBe(run.id);
});

test("a member who has joined without paying gets an Order button", async () => {
	await renderApp({ state: { runs: [buildRun({ hasJoined: true })] } });

	expect(await findButton("Order")).toBeEnabled();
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
