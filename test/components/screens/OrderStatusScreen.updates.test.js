import { screen } from "@testing-library/react-native";

import { buildOrder } from "../../factories/orders";
import { buildTimestamp } from "../../factories/time";
import { renderOrderStatus } from "../../support/renderOrderStatus";

beforeEach(() => jest.useFakeTimers());

/** Shows an accepted order, then makes it ready without notifying the app. */
async function renderWithUnreportedReadyOrder(options) {
	const order = buildOrder({ state: "accepted" });
	const app = await renderOrderStatus(order, options);
	await jest.advanceTimersByTimeAsync(100);
	app.api.state.orders = [buildOrder({ id: order.id, state: "ready" })];
	return { ...app, orderId: order.id };
}

test("acceptance check 4: a ready push updates the screen with the WebSocket closed", async () => {
	const { api, services, orderId } = await renderWithUnreportedReadyOrder();
	api.events.stop();

	services.pushService.emitReady(orderId);

	expect(await screen.findByRole("heading", { name: "Ready to collect" })).toBeOnTheScreen();
});

test("a WebSocket event updates the screen", async () => {
	const { api, orderId } = await renderWithUnreportedReadyOrder();

	api.events.publish({ type: "order", id: orderId });

	expect(await screen.findByRole("heading", { name: "Ready to collect" })).toBeOnTheScreen();
});

test("with push refused, a poll updates the screen within 30 s", async () => {
	await renderWithUnreportedReadyOrder({ pushPermission: "refused" });

	await jest.advanceTimersByTimeAsync(30_000);

	expect(await screen.findByRole("heading", { name: "Ready to collect" })).toBeOnTheScreen();
});

test("with the WebSocket closed, a poll updates the screen within 30 s", async () => {
	const { api } = await renderWithUnreportedReadyOrder();
	api.events.stop();

	await jest.advanceTimersByTimeAsync(30_000);

	expect(await screen.findByRole("heading", { name: "Ready to collect" })).toBeOnTheScreen();
});

test("an accepted order becomes late as time passes", async () => {
	await renderOrderStatus(buildOrder({ state: "accepted", promisedAt: buildTimestamp(0) }));

	await jest.advanceTimersByTimeAsync(75_000);

	expect(await screen.findByRole("heading", { name: "Running late" })).toBeOnTheScreen();
});
