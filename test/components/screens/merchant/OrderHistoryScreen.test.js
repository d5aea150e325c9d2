import { act, screen } from "@testing-library/react-native";

import { ERROR_MESSAGES } from "../../../../src/constants/errorMessages";
import { buildQueueEntry } from "../../../factories/merchantQueue";
import { buildHistoryOrder } from "../../../factories/orderHistory";
import { findButton } from "../../../support/findButton";
import { renderApp } from "../../../support/renderApp";
import { createStaffApi, publishQueue } from "../../../support/renderQueue";

const REFUND_ROUTE = "POST /merchant/orders/{order_id}/refund";
const ORDER = buildHistoryOrder();
const OTHER_ORDER = buildHistoryOrder({ pickupCode: "0193", customerName: "Jon Park" });

function renderHistory(historyOrders, params) {
	return renderApp({
		api: createStaffApi({ historyOrders }),
		route: { name: "OrderHistory", params },
	});
}

async function confirmRefund(user) {
	await user.press(await screen.findByTestId("history-order"));
	await user.press(await findButton("Refund order"));
	await user.press(await findButton("Refund $15.95"));
}

test("the history has one heading for each local day", async () => {
	const dueTimes = ["2025-03-05T03:00:00Z", "2025-03-04T20:00:00Z", "2025-03-03T20:00:00Z"];

	await renderHistory(dueTimes.map((dueAt) => buildHistoryOrder({ dueAt })));

	const headings = await screen.findAllByText(/, 2025$/);
	expect(headings.map(({ props }) => props.children)).toEqual(["Mar 4, 2025", "Mar 3, 2025"]);
});

test("the pickupCode parameter lists only that code's orders", async () => {
	await renderHistory([ORDER, OTHER_ORDER], { pickupCode: "0193" });

	expect(await screen.findByTestId("history-order")).toHaveTextContent(/Jon Park/);
});

test("a typed code without orders is named in the empty state", async () => {
	const { user } = await renderHistory([ORDER]);

	await user.type(await screen.findByLabelText("Search by pickup code"), "#55 12");

	expect(await screen.findByText("No order with code 5512")).toBeOnTheScreen();
});

test("a queue event adds the new order", async () => {
	const { api } = await renderHistory([]);
	await screen.findByText("No orders yet");
	api.state.historyOrders = [OTHER_ORDER];

	await act(async () => publishQueue(api, []));

	expect(await screen.findByText("Jon Park")).toBeOnTheScreen();
});

test("an order without amounts shows no price and no refund", async () => {
	const { user } = await renderHistory([buildHistoryOrder({ amounts: null })]);

	await user.press(await screen.findByTestId("history-order"));

	await screen.findByText("Order 4827");
	expect(screen.queryByText(/\$|Refund/)).not.toBeOnTheScreen();
});

test("a confirmed refund marks the order as refunded", async () => {
	const { user } = await renderHistory([ORDER]);

	await confirmRefund(user);

	await screen.findByText("Order 4827 was refunded");
	expect(screen.getByTestId("history-order")).toHaveTextContent(/Refunded/);
});

test("a refund on this device plays no cancellation alert", async () => {
	const order = buildHistoryOrder({ state: "accepted" });
	const queueEntries = [buildQueueEntry({ id: order.id, state: "accepted" })];
	const { services, user } = await renderApp({
		api: createStaffApi({ historyOrders: [order], queueEntries }),
		route: { name: "OrderHistory" },
	});

	await confirmRefund(user);

	await screen.findByText("Order 4827 was refunded");
	await user.press(screen.getByRole("button", { name: "Back" }));
	await screen.findByRole("tab", { name: "Preparing 0" });
	expect(services.alarmService.playCancellationAlert).not.toHaveBeenCalled();
});

test("a refund that the server has already made is reported as done", async () => {
	const { api, user } = await renderHistory([ORDER]);
	api.failRoute(REFUND_ROUTE, { status: 409, code: "invalid_order_transition" });

	await confirmRefund(user);

	expect(await screen.findByText("Order 4827 was refunded")).toBeOnTheScreen();
});

test("a failed refund shows the error in its dialog", async () => {
	const { api, user } = await renderHistory([ORDER]);
	api.failRoute(REFUND_ROUTE, { status: 403, code: "owner_required" });

	await confirmRefund(user);

	expect(await screen.findByText(ERROR_MESSAGES.owner_required)).toBeOnTheScreen();
});
