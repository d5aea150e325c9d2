import { screen } from "@testing-library/react-native";

import { buildPartlyAcceptedRunEntry, buildRunQueueEntry } from "../../factories/merchantQueue";
import { renderQueue } from "../../support/renderQueue";

const THIRTY_NAMES = Array.from({ length: 30 }, (_, index) => `Customer${index}`);

function getButton(name) {
	return screen.getByRole("button", { name });
}

async function submitRejection(user, confirmLabel) {
	await user.press(await screen.findByRole("radio", { name: "An item is sold out" }));
	await user.press(getButton(confirmLabel));
}

test("acceptance check 6: a run is one entry with a named order per customer", async () => {
	await renderQueue([buildRunQueueEntry()]);

	expect(screen.getByTestId("queue-entry")).toHaveTextContent(
		/1906.*Run · 3 bagsMaya O\. collects.*Jon P\..*Maya O\..*Priya N\./,
	);
});

test.each([
	["Accept all", "placed", "New", "accept"],
	["Mark ready", "accepted", "Preparing", "ready"],
	["Mark collected", "ready", "Ready", "collect"],
])("%s sends one request for a %s run", async (label, state, tabTitle, transitionName) => {
	const entry = buildRunQueueEntry({ state });
	const { api, user } = await renderQueue([entry]);
	await user.press(screen.getByRole("tab", { name: `${tabTitle} 1` }));

	await user.press(getButton(`${label}, run 1906`));

	await screen.findByRole("tab", { name: `${tabTitle} 0` });
	expect(api.getRequests(`POST /merchant/runs/{run_id}/${transitionName}`)).toMatchObject([
		{ params: { run_id: entry.runId } },
	]);
});

test("rejecting one order keeps the others, without a notice", async () => {
	const { user } = await renderQueue([buildRunQueueEntry()]);
	await user.press(getButton("Reject the bag for Jon P."));

	await submitRejection(user, "Reject bag");

	await screen.findByText("Run · 2 bags");
	expect(screen.getByTestId("queue-entry")).not.toHaveTextContent(/Jon P\./);
	expect(screen.queryByRole("alert")).not.toBeOnTheScreen();
});

test("rejecting a run sends the reason", async () => {
	const { api, user } = await renderQueue([buildRunQueueEntry()]);
	await user.press(getButton("Reject, run 1906"));

	await submitRejection(user, "Reject whole run");

	await screen.findByText("No new orders");
	expect(api.getRequests("POST /merchant/runs/{run_id}/reject")).toMatchObject([
		{ body: { reason: "An item is sold out" } },
	]);
});

test("a partly accepted run names the orders that are still placed", async () => {
	await renderQueue([buildPartlyAcceptedRunEntry()]);

	expect(screen.getByText(/Still to accept: Priya N.$/)).toBeOnTheScreen();
	expect(getButton(/^Accept the rest/)).toBeEnabled();
});

test("a run of 30 orders starts collapsed to its totals", async () => {
	await renderQueue([buildRunQueueEntry({ customerNames: THIRTY_NAMES })]);

	expect(screen.getByText("30 items in all")).toBeOnTheScreen();
	expect(screen.queryAllByTestId("run-order")).toHaveLength(0);
});

test("a collapsed run expands to all of its orders", async () => {
	const { user } = await renderQueue([buildRunQueueEntry({ customerNames: THIRTY_NAMES })]);

	await user.press(getButton("Show all 30 bags"));

	expect(screen.getAllByTestId("run-order")).toHaveLength(30);
});
