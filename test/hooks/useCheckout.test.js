import { waitFor } from "@testing-library/react-native";

import { usePlaceOrderMutation, useQuoteQuery } from "../../src/hooks/useCheckout";
import { useCartStore } from "../../src/stores/useCartStore";
import { buildOrderLine, buildQuote } from "../factories/orders";
import { buildRestaurant } from "../factories/restaurants";
import { renderApiHook } from "../support/renderApiHook";

function renderCheckoutHooks() {
	const restaurant = buildRestaurant();
	useCartStore.getState().addLine(restaurant, buildOrderLine());
	const { api, result } = renderApiHook(
		() => ({ quote: useQuoteQuery().data, mutation: usePlaceOrderMutation() }),
		{ state: { restaurants: [restaurant] } },
	);
	const placeOrder = () => result.current.mutation.mutateAsync({ expectedTotalCents: 1575 });
	return { api, result, placeOrder };
}

test("a placed order clears the cart", async () => {
	const { placeOrder } = renderCheckoutHooks();

	await placeOrder();

	expect(useCartStore.getState().lines).toEqual([]);
});

test("a repeat after a network failure sends the identical body", async () => {
	const { api, placeOrder } = renderCheckoutHooks();
	const restoreRoute = api.disconnectRoute("POST /orders");
	await expect(placeOrder()).rejects.toThrow();
	restoreRoute();

	await placeOrder();

	const [firstRequest, secondRequest] = api.getRequests("POST /orders");
	expect(secondRequest.body).toEqual(firstRequest.body);
});

test("total_changed refetches the quote", async () => {
	const { api, result, placeOrder } = renderCheckoutHooks();
	await waitFor(() => expect(result.current.quote).toBeDefined());
	api.state.quote = buildQuote({ totalCents: 1775 });
	api.failRoute("POST /orders", { status: 409, code: "total_changed" });

	await expect(placeOrder()).rejects.toThrow();

	await waitFor(() => expect(result.current.quote.totalCents).toBe(1775));
});
