import { screen } from "@testing-library/react-native";

import { buildQueueEntry } from "../../factories/merchantQueue";
import { buildRestaurant } from "../../factories/restaurants";
import { buildTimestamp } from "../../factories/time";
import { HttpError } from "../../support/api/responses";
import { publishQueue, renderQueue } from "../../support/renderQueue";

const ACCEPT_ROUTE = "POST /merchant/orders/{order_id}/accept";

function getAcceptButton() {
	return screen.getByRole("button", { name: "Accept, order 4827" });
}

test.each([
	["Increase", 12, 13],
	["Increase", 15, 20],
	["Increase", 18, 20],
	["Decrease", 20, 15],
	["Decrease", 15, 14],
])("Accept after one %s from %i minutes sends %i", async (action, prepMinutesDefault, expected) => {
	const merchantRestaurants = [buildRestaurant({ prepMinutesDefault })];
	const { api, user } = await renderQueue([buildQueueEntry()], { merchantRestaurants });
	await user.press(screen.getByRole("button", { name: `${action} prep time` }));

	await user.press(getAcceptButton());

	await screen.findByRole("tab", { name: "Preparing 1" });
	expect(api.getRequests(ACCEPT_ROUTE)).toMatchObject([{ body: { prepMinutes: expected } }]);
});

test("Accept and Reject are disabled while an acceptance is pending", async () => {
	const { api, user } = await renderQueue([buildQueueEntry()]);
	api.holdRoute(ACCEPT_ROUTE);

	await user.press(getAcceptButton());

	expect(await screen.findByRole("button", { name: /^Accept/, busy: true })).toBeDisabled();
	expect(screen.getByRole("button", { name: /^Reject/ })).toBeDisabled();
});

test("a failed capture is reported although the live event removed the entry first", async () => {
	const { api, user } = await renderQueue([buildQueueEntry()]);
	let rejectRequest;
	api.overrideRoute(ACCEPT_ROUTE, () => {
		publishQueue(api, []);
		return new Promise((_, reject) => {
			rejectRequest = reject;
		});
	});
	await user.press(getAcceptButton());
	await screen.findByText("No new orders");

	rejectRequest(new HttpError({ status: 409, code: "capture_failed" }));

	expect(await screen.findByText(/customer's payment didn't go through/)).toBeOnTheScreen();
});

test("Accept reports that the customer has just cancelled", async () => {
	const { api, user } = await renderQueue([buildQueueEntry()]);
	api.failRoute(ACCEPT_ROUTE, {
		status: 409,
		code: "invalid_order_transition",
		details: { state: "cancelled" },
	});

	await user.press(getAcceptButton());

	expect(await screen.findByText(/customer has just cancelled/)).toBeOnTheScreen();
});

test("Accept reports a lost connection in a toast", async () => {
	const { api, user } = await renderQueue([buildQueueEntry()]);
	api.disconnectRoute(ACCEPT_ROUTE);

	await user.press(getAcceptButton());

	expect(await screen.findByText("Couldn't update order 4827")).toBeOnTheScreen();
});

test("Mark ready moves the entry to Ready", async () => {
	const { user } = await renderQueue([buildQueueEntry({ state: "accepted" })]);
	await user.press(screen.getByRole("tab", { name: "Preparing 1" }));

	await user.press(await screen.findByRole("button", { name: /^Mark ready/ }));

	expect(await screen.findByRole("tab", { name: "Ready 1" })).toBeOnTheScreen();
});

test("Mark collected removes the entry", async () => {
	const { user } = await renderQueue([
		buildQueueEntry({ state: "ready", readyAt: buildTimestamp(0) }),
	]);
	await user.press(screen.getByRole("tab", { name: "Ready 1" }));

	await user.press(await screen.findByRole("button", { name: /^Mark collected/ }));

	expect(await screen.findByText("Nothing to hand over")).toBeOnTheScreen();
});
