import { screen } from "@testing-library/react-native";

import { buildQueueEntry, buildRunQueueEntry } from "../../factories/merchantQueue";
import { NetworkError } from "../../support/api/responses";
import { renderQueue } from "../../support/renderQueue";

const ORDER_DELAY_ROUTE = "POST /merchant/orders/{order_id}/delay";

async function openDelaySheet(entry) {
	const app = await renderQueue([entry]);
	await app.user.press(screen.getByRole("tab", { name: "Preparing 1" }));
	await app.user.press(screen.getByRole("button", { name: /^Add time/ }));
	return app;
}

test.each([
	["order 4827", buildQueueEntry, ORDER_DELAY_ROUTE],
	["run 1906", buildRunQueueEntry, "POST /merchant/runs/{run_id}/delay"],
])("Add time delays %s", async (targetName, buildEntry, route) => {
	const { api, user } = await openDelaySheet(buildEntry({ state: "accepted" }));

	await user.press(screen.getByRole("button", { name: "+10 min" }));

	await screen.findByText(`Added time to ${targetName}`);
	expect(api.getRequests(route)).toMatchObject([{ body: { minutes: 10 } }]);
});

test("a retry of Add time after a lost response adds the minutes once", async () => {
	const promisedAt = "2027-03-08T20:15:00Z";
	const { api, user } = await openDelaySheet(buildQueueEntry({ state: "accepted", promisedAt }));
	const restoreRoute = api.overrideRoute(ORDER_DELAY_ROUTE, ({ state }) => {
		state.queueEntries[0].promisedAt = "2027-03-08T20:25:00Z";
		throw new NetworkError();
	});
	await user.press(screen.getByRole("button", { name: "+10 min" }));
	await screen.findByRole("alert");
	restoreRoute();

	await user.press(screen.getByRole("button", { name: "+10 min" }));

	expect(await screen.findByText("It's now due at 12:25 pm.")).toBeOnTheScreen();
});

test("Add time reports an order that is already ready", async () => {
	const { api, user } = await openDelaySheet(buildQueueEntry({ state: "accepted" }));
	api.failRoute(ORDER_DELAY_ROUTE, {
		status: 409,
		code: "invalid_order_transition",
		details: { state: "ready" },
	});

	await user.press(screen.getByRole("button", { name: "+5 min" }));

	expect(await screen.findByText(/already been marked ready/)).toBeOnTheScreen();
});
