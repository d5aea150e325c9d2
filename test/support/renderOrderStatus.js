import { screen } from "@testing-library/react-native";

import { renderApp } from "./renderApp";

/** Opens OrderStatus and resolves once `order` is shown. `options` go to `renderApp`. */
export async function renderOrderStatus(order, options) {
	const app = await renderApp({
		state: { orders: [order] },
		route: { name: "OrderStatus", params: { orderId: order.id } },
		...options,
	});
	await screen.findByText("Your order");
	return app;
}
