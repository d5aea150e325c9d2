import { screen, waitFor } from "@testing-library/react-native";

import { buildOrder } from "../../factories/orders";
import { findButton } from "../../support/findButton";
import { renderApp } from "../../support/renderApp";
import { renderOrderStatus } from "../../support/renderOrderStatus";

const MAIL_ROUTE = "POST /orders/{order_id}/receipt/email";
const ORDER = buildOrder({ state: "collected" });

function renderReceipt(order = ORDER) {
	return renderApp({
		state: { orders: [order] },
		route: { name: "Receipt", params: { orderId: order.id } },
	});
}

test("an accepted order's status links to its receipt", async () => {
	const { user } = await renderOrderStatus(buildOrder({ state: "accepted" }));

	await user.press(await findButton("Receipt"));

	expect(await screen.findByText("Visa ···· 4242 · Personal")).toBeOnTheScreen();
});

test("a placed order's status has no Receipt link", async () => {
	await renderOrderStatus(buildOrder());

	expect(screen.queryByRole("button", { name: "Receipt" })).toBeNull();
});

test("Receipt says that a cancelled order has none", async () => {
	await renderReceipt(buildOrder({ state: "cancelled" }));

	expect(await screen.findByText("No receipt for this order")).toBeOnTheScreen();
});

test("Share passes the server's receipt to the sharing service", async () => {
	const { api, services, user } = await renderReceipt();

	await user.press(await findButton("Share"));

	await waitFor(() =>
		expect(services.sharingService.shareText).toHaveBeenCalledWith(api.state.receipt),
	);
});

test("Send by e-mail requests the mail and confirms it", async () => {
	const { api, user } = await renderReceipt();

	await user.press(await findButton("Send by e-mail"));

	expect(await screen.findByText("Receipt on its way")).toBeOnTheScreen();
	expect(api.getRequests(MAIL_ROUTE)).toMatchObject([{ params: { order_id: ORDER.id } }]);
});

test("Send by e-mail shows the reason for a refusal", async () => {
	const { api, user } = await renderReceipt();
	api.failRoute(MAIL_ROUTE, { status: 429, code: "rate_limited" });

	await user.press(await findButton("Send by e-mail"));

	expect(await screen.findByText(/^Too many tries/)).toBeOnTheScreen();
});
