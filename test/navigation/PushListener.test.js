import { waitFor } from "@testing-library/react-native";

import { buildOrder } from "../factories/orders";
import { buildRun } from "../factories/runs";
import { DEVICE_TOKEN } from "../support/createFakePushService";
import { expectRoute, renderApp } from "../support/renderApp";

function expectRegisteredToken(api, token) {
	return waitFor(() =>
		expect(api.state.devices).toContainEqual(expect.objectContaining({ token })),
	);
}

test("registers the device token when the permission is granted", async () => {
	const { api } = await renderApp({ pushPermission: "granted" });

	await expectRegisteredToken(api, DEVICE_TOKEN);
});

test("registers a rotated device token", async () => {
	const { api, services } = await renderApp();
	await expectRegisteredToken(api, DEVICE_TOKEN);

	services.pushService.emitTokenChange("rotated-token");

	await expectRegisteredToken(api, "rotated-token");
});

test("doesn't register the same token again when it is reported as a change", async () => {
	const { api, services } = await renderApp();
	await expectRegisteredToken(api, DEVICE_TOKEN);
	const registerSpy = jest.spyOn(services.pushService, "register");

	services.pushService.emitTokenChange(DEVICE_TOKEN);

	expect(registerSpy).not.toHaveBeenCalled();
});

test("a tap on a push opens its order", async () => {
	const order = buildOrder({ state: "rejected" });
	const { services } = await renderApp({ state: { orders: [order] } });

	services.pushService.emitOpen({ type: "order_rejected", orderId: order.id });

	await expectRoute("OrderStatus", { orderId: order.id });
});

test("the push that started the app opens its order", async () => {
	const order = buildOrder({ state: "ready" });

	await renderApp({
		state: { orders: [order] },
		launchPush: { type: "order_ready", orderId: order.id },
	});

	await expectRoute("OrderStatus", { orderId: order.id });
});

test("a tap on a push about an order in a run opens the run", async () => {
	const run = buildRun();
	const { services } = await renderApp({ state: { runs: [run] } });

	services.pushService.emitOpen({
		type: "order_rejected",
		orderId: buildOrder().id,
		runId: run.id,
	});

	await expectRoute("RunDetail", { runId: run.id });
});

test("the push that started the app opens its run", async () => {
	const run = buildRun();

	await renderApp({ state: { runs: [run] }, launchPush: { type: "run_started", runId: run.id } });

	await expectRoute("RunDetail", { runId: run.id });
});

test("a tap on a credit_granted push opens Perks", async () => {
	const { services } = await renderApp();

	services.pushService.emitOpen({ type: "credit_granted" });

	await expectRoute("Perks");
});
