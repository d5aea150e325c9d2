import { screen } from "@testing-library/react-native";

import { buildQueueEntry, buildRunQueueEntry } from "../../../factories/merchantQueue";
import { buildTimestamp } from "../../../factories/time";
import { expectRoute } from "../../../support/renderApp";
import { renderQueue } from "../../../support/renderQueue";
import { scanCode } from "../../../support/scanCode";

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
	};
}

test("a scanned code shows its entry", async () => {
	await renderFindOrder();

	await scanCode("1906");

	expect(screen.getByTestId("queue-entry")).toHaveTextContent(/1906.*Accept all/);
});

test("a scanned text that only contains a code is refused", async () => {
	await renderFindOrder();

	await scanCode("x/1906");

	expect(screen.getByRole("alert")).toHaveTextContent("That isn't a Swingby pickup code.");
});

test("an order found by its typed code can be marked collected", async () => {
	const { typeCode, user } = await renderFindOrder();
	await typeCode("0042");

	await user.press(screen.getByRole("button", { name: /^Mark collected/ }));

	expect(await screen.findByText("That's order 0042 handed over.")).toBeOnTheScreen();
});

test("a ready order can be opened without its code", async () => {
	const { user } = await renderFindOrder();

	await user.press(screen.getByRole("button", { name: /^0042/ }));

	expect(screen.getByTestId("queue-entry")).toHaveTextContent(/0042.*Mark collected/);
});

test("a partial code lists only the entries that start with it", async () => {
	const { typeCode } = await renderFindOrder();

	await typeCode("19");

	expect(screen.getByRole("button", { name: /^\d{4}/ })).toHaveTextContent(/1906.*New · 3 bags/);
});

test("opening the history unmounts the scanner", async () => {
	const { user } = await renderFindOrder();

	await user.press(screen.getByRole("button", { name: "History" }));

	await expectRoute("OrderHistory");
	expect(screen.queryByLabelText("Scanned text", { includeHiddenElements: true })).toBeNull();
});

test("a code that isn't in the queue leads to its history", async () => {
	const { typeCode, user } = await renderFindOrder();
	await typeCode("9999");

	await user.press(screen.getByRole("button", { name: "Look in the history" }));

	await expectRoute("OrderHistory", { pickupCode: "9999" });
});
