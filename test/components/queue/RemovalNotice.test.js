import { act, screen } from "@testing-library/react-native";

import { selectRestaurant } from "../../../src/stores/useRestaurantSelectionStore";
import { buildQueueEntry, buildRunQueueEntry } from "../../factories/merchantQueue";
import { buildRestaurant } from "../../factories/restaurants";
import { HttpError } from "../../support/api/responses";
import { publishQueue, recordRemoval, renderQueue } from "../../support/renderQueue";

const HISTORY_ROUTE = "GET /merchant/restaurants/{restaurant_id}/orders";
const FAILED_CAPTURE = { state: "rejected", rejectionCause: "capture_failed" };

test.each([
	["placed", "The customer cancelled.", { state: "cancelled" }],
	["placed", "Rejected on another device.", { state: "rejected", rejectionCause: "staff" }],
	["placed", "Nobody accepted it in time.", { state: "rejected", rejectionCause: "timeout" }],
	["placed", "The payment didn't go through.", FAILED_CAPTURE],
	["accepted", "Refunded by an owner.", { state: "accepted", refundedAt: "2027-03-08T20:00:00Z" }],
])("RemovalNotice explains a removed %s order with %p", async (state, expected, outcome) => {
	const entry = buildQueueEntry({ state });
	const { api } = await renderQueue([entry]);
	recordRemoval(api, entry, outcome);

	publishQueue(api, []);

	expect(await screen.findByRole("alert")).toHaveTextContent(`Don't make order 4827${expected}`);
});

test("RemovalNotice appears without a cause if the history fails to load", async () => {
	const { api } = await renderQueue([buildQueueEntry()]);
	api.failRoute(HISTORY_ROUTE);

	publishQueue(api, []);

	expect(await screen.findByRole("alert")).toHaveTextContent(/4827No longer in the queue/);
});

test("RemovalNotice names a run's failed capture although the acceptance times out", async () => {
	const entry = buildRunQueueEntry();
	const [failedOrder, ...runOrders] = entry.runOrders;
	const { api, user } = await renderQueue([entry]);
	api.overrideRoute("POST /merchant/runs/{run_id}/accept", () => {
		recordRemoval(api, { ...entry, ...failedOrder }, FAILED_CAPTURE);
		publishQueue(api, [{ ...entry, runOrders }]);
		throw new HttpError({ status: 503, code: "payment_unavailable" });
	});

	await user.press(screen.getByRole("button", { name: /^Accept all/ }));

	expect(await screen.findByText("Don't make the bag for Jon P.")).toBeOnTheScreen();
});

test("Got it shows the notice of the previous removal", async () => {
	const entries = ["1111", "2222"].map((pickupCode) => buildQueueEntry({ pickupCode }));
	const { api, user } = await renderQueue(entries);
	entries.forEach((entry) => recordRemoval(api, entry));
	publishQueue(api, []);

	await user.press(await screen.findByRole("button", { name: "Got it" }));

	expect(screen.getByRole("alert")).toHaveTextContent(/order 1111/);
});

test("RemovalNotice doesn't follow a switch to another restaurant", async () => {
	const otherRestaurant = buildRestaurant({ name: "Kumo Uptown" });
	const entry = buildQueueEntry();
	const { api } = await renderQueue([entry], {
		merchantRestaurants: [buildRestaurant(), otherRestaurant],
	});
	recordRemoval(api, entry);
	publishQueue(api, []);
	await screen.findByRole("alert");

	await act(async () => selectRestaurant(otherRestaurant.id));

	await screen.findByText("No new orders");
	expect(screen.queryByRole("alert")).not.toBeOnTheScreen();
});
