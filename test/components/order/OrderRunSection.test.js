import { screen } from "@testing-library/react-native";

import { buildOrder } from "../../factories/orders";
import { buildRun } from "../../factories/runs";
import { expectRoute, renderApp } from "../../support/renderApp";
import { renderOrderStatus } from "../../support/renderOrderStatus";

const RUN = buildRun({ state: "sent" });
const ORDER = buildOrder({ state: "ready", runId: RUN.id });

function renderRunOrder(runs) {
	return renderOrderStatus(ORDER, { state: { orders: [ORDER], runs } });
}

test("a member's ready order has no code, directions or request to collect", async () => {
	await renderRunOrder([RUN]);

	await screen.findByText("Maya's run");
	expect(screen.queryByText(/code|Directions|Ready to collect/)).not.toBeOnTheScreen();
});

test.each([
	["for the runner", [{ ...RUN, isRunner: true }]],
	["if the run fails to load", []],
])("the pickup code is shown %s", async (_, runs) => {
	await renderRunOrder(runs);

	expect(await screen.findByTestId("pickup-code")).toHaveTextContent(ORDER.pickupCode);
});

test.each([
	{ name: "OrderStatus", params: { orderId: ORDER.id } },
	{ name: "CustomerTabs", params: { screen: "Orders" } },
])("an order in $name links to its run", async (route) => {
	const { user } = await renderApp({ state: { orders: [ORDER], runs: [RUN] }, route });

	await user.press(await screen.findByText("Part of a team run"));

	await expectRoute("RunDetail", { runId: RUN.id });
});
