import { waitFor } from "@testing-library/react-native";

import { buildOrder } from "../factories/orders";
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
