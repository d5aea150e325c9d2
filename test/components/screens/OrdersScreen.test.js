import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { buildOrder } from "../../factories/orders";
import { createInMemoryApi } from "../../support/api/createInMemoryApi";
import { expectRoute, renderApp } from "../../support/renderApp";

const ROUTE = { name: "CustomerTabs", params: { screen: "Orders" } };

function renderOrders(orders) {
	return renderApp({ state: { orders }, route: ROUTE });
}

test("lists active orders with their code above past orders with their outcome", async () => {
	await renderOrders([buildOrder({ state: "cancelled" }), buildOrder({ pickupCode: "0042" })]);
	await screen.findByText("Past orders");

	const [firstCard, secondCard] = screen.getAllByRole("button", { name: /Kumo Noodle Bar/ });

	expect(firstCard).toHaveTextContent(/Order placed.*0042/);
	expect(secondCard).toHaveTextContent(/Cancelled/);
	expect(screen.getByText("Not charged")).toBeOnTheScreen();
});

test.each(["placed", "collected"])("a press on a %s order opens its status", async (state) => {
	const order = buildOrder({ state });
	const { user } = await renderOrders([order]);

	await user.press(await screen.findByText(order.restaurant.name));

	await expectRoute("OrderStatus", { orderId: order.id });
});

test("a past order opens from the list's data while its own request is pending", async () => {
	const order = buildOrder({ state: "collected" });
	const { api, user } = await renderOrders([order]);
	api.holdRoute("GET /orders/{order_id}");

	await user.press(await screen.findByText(order.restaurant.name));

	expect(await screen.findByRole("heading", { name: "Order collected" })).toBeOnTheScreen();
});

test("a WebSocket event moves a collected order to the past orders", async () => {
	const order = buildOrder({ state: "accepted" });
	const { api } = await renderOrders([order]);
	await screen.findByText("In progress");
	api.state.orders = [buildOrder({ id: order.id, state: "collected" })];

	api.events.publish({ type: "order", id: order.id });

	expect(await screen.findByText("Collected")).toBeOnTheScreen();
	expect(screen.queryByText("In progress")).not.toBeOnTheScreen();
});

test("reaching the end requests the next page of past orders", async () => {
	const { api } = await renderOrders(
		Array.from({ length: 21 }, () => buildOrder({ state: "collected" })),
	);
	await screen.findByText("Past orders");

	fireEvent(screen.getByTestId("order-list"), "endReached");

	await waitFor(() =>
		expect(api.getRequests("GET /orders").at(-1).query).toEqual({ status: "past", cursor: "20" }),
	);
});

test("pull to refresh reloads both the active and the past orders", async () => {
	const { api } = await renderOrders([]);
	await screen.findByText("No orders yet");
	api.state.orders = [buildOrder(), buildOrder({ state: "collected" })];

	await act(() =>
		screen.getByTestId("order-list").findByProps({ refreshing: false }).props.onRefresh(),
	);

	expect(await screen.findByText("In progress")).toBeOnTheScreen();
	expect(await screen.findByText("Past orders")).toBeOnTheScreen();
});

test("the empty state leads to Home", async () => {
	const { user } = await renderOrders([]);

	await user.press(await screen.findByRole("button", { name: "Find something to eat" }));

	await expectRoute("Home");
});

test("Try again shows the orders after a failure", async () => {
	const api = createInMemoryApi({ orders: [buildOrder({ state: "collected" })] });
	const restoreRoute = api.failRoute("GET /orders");
	const { user } = await renderApp({ api, route: ROUTE });
	const retryButton = await screen.findByRole("button", { name: "Try again" });
	restoreRoute();

	await user.press(retryButton);

	expect(await screen.findByText("Past orders")).toBeOnTheScreen();
});
