import { screen } from "@testing-library/react-native";

import { buildQueueEntry, buildRunQueueEntry } from "../../../factories/merchantQueue";
import { buildTimestamp } from "../../../factories/time";
import { expectRoute } from "../../../support/renderApp";
import { renderQueue } from "../../../support/renderQueue";

async function renderFindOrder() {
	const readyEntry = buildQueueEntry({
		pickupCode: "0042",
		state: "ready",
		readyAt: buildTimestamp(0),
	});
	const { user } = await renderQueue([buildRunQueueEntry(), readyEntry]);
	await user.press(screen.getByRole("button", { name: "Find an order" }));
	return {
		user,
		typeCode: (text) => user.type(screen.getByLabelText("Pickup code"), text),
		scanCode: (text) =>
			user.type(screen.getByLabelText("Scanned text"), text, { submitEditing: true }),
	};
}

test("a scanned code shows its entry", async () => {
	const { scanCode } = await renderFindOrder();

	await scanCode("1906");

	expect(screen.getByTestId("queue-entry")).toHaveTextContent(/1906.*Accept all/);
});

test("a scanned text that only contains a code is refused", async () => {
	const { scanCode } = await renderFindOrder();

	await scanCode("x/1906");

	expect(screen.getByRole("alert")).toHaveTextContent("That isn't a Swingby pickup code.");
});

test("an order found by its typed code can be marked collected", async () => {
	const { typeCode, user } = await renderFindOrder();
	await typeCode("0042");

	await user.press(screen.getByRole("button", { name: /^Mark collected/ }));

	expect(await screen.findByText("That's order 0042 handed over.")).toBeOnTheScreen();
});

test("a code that isn't in the queue leads to its history", async () => {
	const { typeCode, user } = await renderFindOrder();
	await typeCode("9999");

	await user.press(screen.getByRole("button", { name: "Look in the history" }));

	await expectRoute("OrderHistory", { pickupCode: "9999" });
});
