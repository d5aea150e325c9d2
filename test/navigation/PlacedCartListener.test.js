import { screen } from "@testing-library/react-native";

import { useCartStore } from "../../src/stores/useCartStore";
import { expectRoute, renderApp } from "../support/renderApp";
import { createApiWithSubmittedOrder } from "../support/renderCheckout";

const TOAST_TITLE = "Your order went through";

test("a cart whose order was placed is cleared at launch", async () => {
	await renderApp({ api: createApiWithSubmittedOrder() });

	await screen.findByText(TOAST_TITLE);
	expect(useCartStore.getState().lines).toEqual([]);
});

test("an emptied cart releases the id of its placed order at launch", async () => {
	const api = createApiWithSubmittedOrder();
	const { lines, setLineQuantity } = useCartStore.getState();
	setLineQuantity(lines[0].key, 0);

	await renderApp({ api });

	await screen.findByText(TOAST_TITLE);
	expect(useCartStore.getState().orderId).toBeNull();
});

test("a press on the toast opens the placed order", async () => {
	const { api, user } = await renderApp({ api: createApiWithSubmittedOrder() });

	await user.press(await screen.findByText(TOAST_TITLE));

	await expectRoute("OrderStatus", { orderId: api.state.orders[0].id });
});
