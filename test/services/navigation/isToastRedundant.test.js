import { screen, waitFor } from "@testing-library/react-native";

import { playSuccessHaptic } from "../../../src/utils/haptics";
import { buildOrder } from "../../factories/orders";
import { buildRun } from "../../factories/runs";
import { renderApp } from "../../support/renderApp";
import { renderRunDetail } from "../../support/renderRunDetail";

jest.mock("../../../src/utils/haptics");

beforeEach(() => playSuccessHaptic.mockClear());

function waitForAlert() {
	return waitFor(() => expect(playSuccessHaptic).toHaveBeenCalled());
}

/** Opens OrderStatus, makes its order and the optional `run` ready, and waits for the alert. */
async function renderOrderUntilReady({ run, pushPermission }) {
	const runId = run?.id ?? null;
	const order = buildOrder({ state: "accepted", runId });
	const { api } = await renderApp({
		state: { orders: [order], runs: run ? [run] : [] },
		route: { name: "OrderStatus", params: { orderId: order.id } },
		pushPermission,
	});
	await screen.findByText(/has accepted your order/);

	api.state.orders = [buildOrder({ id: order.id, state: "ready", runId })];
	api.events.publish({ type: "order", id: order.id });
	if (run) {
		api.state.runs[0].state = "ready";
		api.events.publish({ type: "run", id: runId });
	}
	await waitForAlert();
	await screen.findByRole("heading", { name: /^Ready (to|for)/ });
}

test("OrderStatus has no toast for its own order with push granted", async () => {
	await renderOrderUntilReady({ pushPermission: "granted" });

	expect(screen.queryByText("Your order is ready")).not.toBeOnTheScreen();
});

test("OrderStatus has a toast for its own order with push refused", async () => {
	await renderOrderUntilReady({ pushPermission: "refused" });

	expect(screen.getByText("Your order is ready")).toBeOnTheScreen();
});

test("OrderStatus has no toast for its order's run with push granted", async () => {
	const run = buildRun({ state: "sent", hasOrdered: true });

	await renderOrderUntilReady({ run, pushPermission: "granted" });

	expect(screen.queryByText("Your food is ready")).not.toBeOnTheScreen();
});

test("RunDetail has no toast for its own run", async () => {
	const { updateRun } = await renderRunDetail(buildRun({ state: "sent", isRunner: true }));

	await updateRun({ state: "ready" });
	await waitForAlert();

	expect(screen.queryByText("Your run is ready")).not.toBeOnTheScreen();
});
