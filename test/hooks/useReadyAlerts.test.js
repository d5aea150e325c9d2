import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen, waitFor } from "@testing-library/react-native";

import { playSuccessHaptic } from "../../src/utils/haptics";
import { buildOrder } from "../factories/orders";
import { expectRoute, renderApp } from "../support/renderApp";

jest.mock("../../src/utils/haptics");

const TOAST_TITLE = "Your order is ready";

beforeEach(() => {
	jest.useFakeTimers();
	playSuccessHaptic.mockClear();
});

/** Starts the app with an accepted order, then makes it ready without notifying the app. */
async function renderWithUnreportedReadyOrder(options) {
	const order = buildOrder({ state: "accepted" });
	const app = await renderApp({ state: { orders: [order] }, ...options });
	await waitFor(() => expect(app.api.getRequests("GET /orders")).not.toHaveLength(0));
	await jest.advanceTimersByTimeAsync(100);
	app.api.state.orders = [buildOrder({ id: order.id, state: "ready" })];
	return { ...app, orderId: order.id };
}

test("a push shows the toast while the WebSocket is closed", async () => {
	const { api, services, orderId } = await renderWithUnreportedReadyOrder();
	api.events.stop();

	services.pushService.emitReady(orderId);

	expect(await screen.findByText(TOAST_TITLE)).toBeOnTheScreen();
});

test("a WebSocket event shows the toast", async () => {
	const { api, orderId } = await renderWithUnreportedReadyOrder();

	api.events.publish({ type: "order", id: orderId });

	expect(await screen.findByText(TOAST_TITLE)).toBeOnTheScreen();
});

test("with push refused, the poll shows the toast within 30 s", async () => {
	await renderWithUnreportedReadyOrder({ pushPermission: "refused" });

	await jest.advanceTimersByTimeAsync(30_000);

	expect(await screen.findByText(TOAST_TITLE)).toBeOnTheScreen();
});

test("after a failed push registration, the poll shows the toast within 30 s", async () => {
	const { api, services } = await renderWithUnreportedReadyOrder();
	api.failRoute("POST /devices");
	services.pushService.emitTokenChange("rotated-token");

	await jest.advanceTimersByTimeAsync(30_000);

	expect(await screen.findByText(TOAST_TITLE)).toBeOnTheScreen();
});

test("with push registered, orders are not polled", async () => {
	const { api } = await renderWithUnreportedReadyOrder();
	const requestCount = api.getRequests("GET /orders").length;

	await jest.advanceTimersByTimeAsync(60_000);

	expect(api.getRequests("GET /orders")).toHaveLength(requestCount);
});

test("a push, an event and a poll for one order alert once", async () => {
	const { api, services, orderId } = await renderWithUnreportedReadyOrder({
		pushPermission: "refused",
	});

	services.pushService.emitReady(orderId);
	api.events.publish({ type: "order", id: orderId });
	await jest.advanceTimersByTimeAsync(31_000);

	expect(playSuccessHaptic).toHaveBeenCalledTimes(1);
});

test("an order that became ready while the app was closed shows the toast", async () => {
	await renderApp({ state: { orders: [buildOrder({ state: "ready" })] } });

	expect(await screen.findByText(TOAST_TITLE)).toBeOnTheScreen();
});

test("a restart doesn't repeat an alert", async () => {
	const order = buildOrder({ state: "ready" });
	const storedAlerts = { state: { shownAlertKeys: [order.id] }, version: 0 };
	await AsyncStorage.setItem("swingby.readyAlerts", JSON.stringify(storedAlerts));

	await renderApp({ state: { orders: [order] } });
	await jest.advanceTimersByTimeAsync(1_000);

	expect(playSuccessHaptic).not.toHaveBeenCalled();
});

test("a tap on the toast opens the order", async () => {
	const { services, user, orderId } = await renderWithUnreportedReadyOrder();
	services.pushService.emitReady(orderId);

	await user.press(await screen.findByText(TOAST_TITLE));

	await expectRoute("OrderStatus", { orderId });
});
