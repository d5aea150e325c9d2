import { screen } from "@testing-library/react-native";

import { buildAccount } from "../factories/account";
import { buildHistoryOrder } from "../factories/orderHistory";
import { createInMemoryApi } from "./api/createInMemoryApi";
import { renderApp } from "./renderApp";

export function createStaffApi(state) {
	return createInMemoryApi({ account: buildAccount({ role: "staff" }), ...state });
}

/** Mounts the app as staff, and resolves once the queue has loaded. */
export async function renderQueue(queueEntries, state) {
	const app = await renderApp({ api: createStaffApi({ queueEntries, ...state }) });
	await screen.findByRole("tab", { name: /^New/ });
	return app;
}

/** Replaces the queue's entries and sends its live event. */
export function publishQueue(api, queueEntries) {
	api.state.queueEntries = queueEntries;
	api.events.publish({ type: "queue", id: api.state.merchantRestaurants[0].id });
}

/** Records in the order history how an order left the queue. */
export function recordRemoval(api, { id, pickupCode }, outcome = { state: "cancelled" }) {
	api.state.historyOrders.push(buildHistoryOrder({ id, pickupCode, ...outcome }));
}

export async function switchToOrdering(user) {
	await user.press(screen.getByLabelText("Settings"));
	await user.press(await screen.findByRole("button", { name: /^Switch to ordering/ }));
}
