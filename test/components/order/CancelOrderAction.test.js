import { screen } from "@testing-library/react-native";

import { ERROR_MESSAGES } from "../../../src/constants/errorMessages";
import { buildOrder } from "../../factories/orders";
import { renderOrderStatus } from "../../support/renderOrderStatus";

const CANCEL_ROUTE = "POST /orders/{order_id}/cancel";
const ALREADY_ACCEPTED_MESSAGE = "Kumo Noodle Bar has already accepted your order.";

async function renderCancelDialog() {
	const order = buildOrder();
	const app = await renderOrderStatus(order);
	await app.user.press(screen.getByRole("button", { name: "Cancel order" }));
	const confirmButton = await screen.findByRole("button", { name: "Yes, cancel it" });
	return { ...app, confirmButton, orderId: order.id };
}

test("confirming cancels the order", async () => {
	const { user, confirmButton } = await renderCancelDialog();

	await user.press(confirmButton);

	expect(await screen.findByText("Order cancelled")).toBeOnTheScreen();
});

test("Keep order sends no request", async () => {
	const { api, user } = await renderCancelDialog();

	await user.press(screen.getByRole("button", { name: "Keep order" }));

	expect(api.getRequests(CANCEL_ROUTE)).toHaveLength(0);
});

test("a failed request shows its error in the dialog", async () => {
	const { api, user, confirmButton } = await renderCancelDialog();
	api.disconnectRoute(CANCEL_ROUTE);

	await user.press(confirmButton);

	expect(await screen.findByText(ERROR_MESSAGES.network_unreachable)).toBeOnTheScreen();
});

test("a request refused after acceptance gives the reason", async () => {
	const { api, user, confirmButton, orderId } = await renderCancelDialog();
	api.state.orders = [buildOrder({ id: orderId, state: "accepted" })];
	api.failRoute(CANCEL_ROUTE, { status: 409, code: "invalid_order_transition" });

	await user.press(confirmButton);

	expect(await screen.findByText(ALREADY_ACCEPTED_MESSAGE)).toBeOnTheScreen();
});

test("acceptance during the confirmation gives the reason", async () => {
	const { api, orderId } = await renderCancelDialog();
	api.state.orders = [buildOrder({ id: orderId, state: "accepted" })];

	api.events.publish({ type: "order", id: orderId });

	expect(await screen.findByText(ALREADY_ACCEPTED_MESSAGE)).toBeOnTheScreen();
});

test("an accepted order has no Cancel order button", async () => {
	await renderOrderStatus(buildOrder({ state: "accepted" }));

	expect(screen.queryByRole("button", { name: "Cancel order" })).not.toBeOnTheScreen();
});
