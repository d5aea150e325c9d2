import { screen } from "@testing-library/react-native";

import { buildQueueEntry, buildRunQueueEntry } from "../../factories/merchantQueue";
import { buildRestaurant } from "../../factories/restaurants";
import { buildTimestamp } from "../../factories/time";
import { renderQueue } from "../../support/renderQueue";

const PAUSE_ROUTE = "PUT /merchant/restaurants/{restaurant_id}/pause";
const ORDER_DELAY_ROUTE = "POST /merchant/orders/{order_id}/delay";

async function openDelaySheet(entry) {
	const app = await renderQueue([entry]);
	await app.user.press(screen.getByRole("tab", { name: "Preparing 1" }));
	await app.user.press(screen.getByRole("button", { name: /^Add time/ }));
	return app;
}

async function openPauseSheet() {
	const app = await renderQueue([]);
	await app.user.press(screen.getByRole("button", { name: /Pause new orders/ }));
	return app;
}

test.each([
	["order 4827", buildQueueEntry, ORDER_DELAY_ROUTE],
	["run 1906", buildRunQueueEntry, "POST /merchant/runs/{run_id}/delay"],
])("Add time delays %s", async (targetName, buildEntry, route) => {
	const { api, user } = await openDelaySheet(buildEntry({ state: "accepted" }));

	await user.press(screen.getByRole("button", { name: "+10 min" }));

	await screen.findByText(`Added 10 min to ${targetName}`);
	expect(api.getRequests(route)).toMatchObject([{ body: { minutes: 10 } }]);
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

test.each([
	["30 minutes", 30],
	["Rest of the day", null],
])("the pause option %p sends minutes=%p", async (name, minutes) => {
	const { api, user } = await openPauseSheet();

	await user.press(screen.getByRole("button", { name }));

	await screen.findByText(/paused until/);
	expect(api.getRequests(PAUSE_ROUTE)).toMatchObject([{ body: { minutes } }]);
});

test("a failed pause shows its error in the sheet", async () => {
	const { api, user } = await openPauseSheet();
	api.failRoute(PAUSE_ROUTE);

	await user.press(screen.getByRole("button", { name: "15 minutes" }));

	expect(await screen.findByRole("alert")).toBeOnTheScreen();
});

test("an expired pause offers no Resume", async () => {
	await renderQueue([], {
		merchantRestaurants: [buildRestaurant({ pausedUntil: buildTimestamp(-5) })],
	});

	expect(screen.queryByRole("button", { name: "Resume" })).not.toBeOnTheScreen();
});
