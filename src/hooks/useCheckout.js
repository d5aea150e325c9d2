import { keepPreviousData, useMutation, useQuery, useQueryClient } from "@tanstack/react-query";

import { listPickupSlots, placeOrder, quoteOrder } from "../services/api/checkout";
import { useCartStore } from "../stores/useCartStore";
import { orderKeys } from "./useOrders";
import { restaurantKeys } from "./useRestaurants";
import { useServices } from "./useServices";

// Pickup times move with the clock.
const REFETCH_INTERVAL_MS = 60_000;

export const checkoutKeys = {
	all: ["checkout"],
	pickupSlots: (restaurantId) => ["checkout", "pickupSlots", restaurantId],
	quote: (cart) => ["checkout", "quote", cart],
};

export function usePickupSlotsQuery(restaurantId) {
	const { apiClient } = useServices();
	return useQuery({
		queryKey: checkoutKeys.pickupSlots(restaurantId),
		queryFn: () => listPickupSlots(apiClient, restaurantId),
		staleTime: 0,
		refetchInterval: REFETCH_INTERVAL_MS,
	});
}

/**
 * Quotes the current cart. While a changed cart is quoted, `data` is the previous quote and
 * `isPlaceholderData` is true.
 * @param {{pickupAt?: string | null}} [choices]
 */
export function useQuoteQuery(choices) {
	const { apiClient } = useServices();
	const cart = { ...serializeCart(useCartStore()), ...choices };
	return useQuery({
		queryKey: checkoutKeys.quote(cart),
		queryFn: () => quoteOrder(apiClient, cart),
		enabled: cart.lines.length > 0,
		placeholderData: keepPreviousData,
		staleTime: 0,
		refetchInterval: REFETCH_INTERVAL_MS,
	});
}

/**
 * Places the current cart under its stored order id, and clears the cart on success.
 * Variables: `{expectedTotalCents, paymentMethodId, pickupAt}`.
 */
export function usePlaceOrderMutation() {
	const { apiClient } = useServices();
	const queryClient = useQueryClient();
	const cart = useCartStore();
	return useMutation({
		mutationFn: (choices) =>
			placeOrder(apiClient, {
				id: cart.orderId,
				pickupCode: cart.pickupCode,
				...serializeCart(cart),
				...choices,
			}),
		onSuccess(order) {
			queryClient.setQueryData(orderKeys.detail(order.id), order);
			// The user may have left Checkout and started another cart during the request.
			if (useCartStore.getState().orderId === order.id) {
				cart.clearCart();
			}
		},
		onError(error) {
			// A conflict means that a price, a slot or an availability on screen is out of date.
			if (error.status === 409) {
				queryClient.invalidateQueries({ queryKey: checkoutKeys.all });
				queryClient.invalidateQueries({ queryKey: restaurantKeys.detail(cart.restaurant?.id) });
			}
		},
		// After a timeout, the order may exist all the same.
		onSettled() {
			queryClient.invalidateQueries({ queryKey: orderKeys.lists });
		},
	});
}

function serializeCart({ restaurant, lines }) {
	return {
		restaurantId: restaurant?.id,
		lines: lines.map(({ menuItemId, quantity, chosenOptions, note }) => ({
			menuItemId,
			quantity,
			chosenOptions,
			note,
		})),
	};
}
