import { screen } from "@testing-library/react-native";

import { playSuccessHaptic } from "../../src/utils/haptics";
import { buildOrder } from "../factories/orders";
import { buildRun } from "../factories/runs";
import { expectRoute, renderApp } from "../support/renderApp";

jest.mock("../../src/utils/haptics");

const RUN = buildRun({ state: "sent", hasOrdered: true });
const ORDER = buildOrder({ state: "accepted", runId: RUN.id });

beforeEach(() => {
	jest.useFakeTimers();
	playSuccessHaptic.mockClear();
});

/** Starts the app as a member of a sent run, then sets its `state` without notifying the app. */
async function renderWithUnreportedState(state) {
	const app = await renderApp({
		state: { runs: [RUN], orders: [ORDER] },
		pushPermission: "refused",
	});
	await jest.advanceTimersByTimeAsync(500);
	app.api.state.runs[0].state = state;
	app.api.state.orders = [buildOrder({ id: ORDER.id, runId: RUN.id, state })];
	return app;
}

describe.each([
	["ready", "run_ready", "Your food is ready"],
	["collected", "run_collected", "Your food is on its way"],
])("a run that becomes %s", (state, pushType, expectedTitle) => {
	test("shows a toast for a push, which opens the run", async () => {
		const { services, user } = await renderWithUnreportedState(state);
		services.pushService.emitRunPush(pushType, RUN.id);

		await user.press(await screen.findByText(expectedTitle));

		await expectRoute("RunDetail", { runId: RUN.id });
	});

	test("shows a toast for a WebSocket event", async () => {
		const { api } = await renderWithUnreportedState(state);

		api.events.publish({ type: "run", id: RUN.id });

		expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
	});

	test("shows a toast for a poll", async () => {
		await renderWithUnreportedState(state);

		await jest.advanceTimersByTimeAsync(30_000);

		expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
	});

	test("alerts once for a push, events and a poll together", async () => {
		const { api, services } = await renderWithUnreportedState(state);

		services.pushService.emitRunPush(pushType, RUN.id);
		api.events.publish({ type: "run", id: RUN.id });
		api.events.publish({ type: "order", id: ORDER.id });
		await jest.advanceTimersByTimeAsync(31_000);

		expect(playSuccessHaptic).toHaveBeenCalledTimes(1);
	});
});
