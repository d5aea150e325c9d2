import {
	hashKey,
	keepPreviousData,
	useIsMutating,
	useMutation,
	useQuery,
	useQueryClient,
} from "@tanstack/react-query";
import { useEffect } from "react";

import { listPickupSlots, placeOrder, quoteOrder } from "../services/api/checkout";
import { getOrder } from "../services/api/orders";
import { checkoutKeys, orderKeys, restaurantKeys, walletKeys } from "../services/queryKeys";
import { useCartStore } from "../stores/useCartStore";
import { useIsOffline } from "./useIsOffline";
import { useRunQuery } from "./useRuns";
import { useServices } from "./useServices";

// Pickup times move with the clock.
const REFETCH_INTERVAL_MS = 60_000;
// Exceeds REFETCH_INTERVAL_MS, so that a routine refetch doesn't disable Pay.
const QUOTE_STALE_TIME_MS = 90_000;
const SUBMITTED_ORDER_POLL_INTERVAL_MS = 5_000;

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
 * Quotes the current cart. While a changed cart is quoted, `data` is the previous quote, so
 * `data.isAsap` tells which pickup choice it is for. Only `getCurrentQuote`'s result may be paid.
 * Offline, the result has only `data`: the stored quote, unless the cart has changed since.
 */
export function useQuoteQuery() {
	const { apiClient } = useServices();
	const queryClient = useQueryClient();
	const isOffline = useIsOffline();
	const { lastQuote, setLastQuote, ...cartState } = useCartStore();
	const cart = serializeCart(cartState);
	const cartHash = hashKey([cart]);
	const query = useQuery({
		queryKey: checkoutKeys.quote(cart),
		queryFn: async () => ({ ...(await quoteOrder(apiClient, cart)), isAsap: !cart.pickupAt }),
		enabled: cart.lines.length > 0,
		placeholderData: keepPreviousData,
		staleTime: QUOTE_STALE_TIME_MS,
		// A cart that returns to an earlier state is quoted again.
		gcTime: 0,
		refetchInterval: REFETCH_INTERVAL_MS,
		// "perks" is omitted: paying publishes it, and the cart would be quoted without its own credit.
		meta: { invalidatedBy: [{ type: "company" }] },
	});

	// Invalidating on every run event would disable Pay each time a colleague joins.
	const isRunClosed = useCartRunState(cart.runId) !== "open";
	useEffect(() => {
		if (isRunClosed) {
			queryClient.invalidateQueries({ queryKey: checkoutKeys.quotes });
		}
	}, [isRunClosed, queryClient]);

	const quote = getCurrentQuote(query);
	useEffect(() => {
		if (quote) {
			setLastQuote({ cartHash, quote });
		}
	}, [cartHash, quote, setLastQuote]);

	if (isOffline) {
		return { data: lastQuote?.cartHash === cartHash ? lastQuote.quote : undefined };
	}
	return query;
}

/** Returns null if the quote is of an earlier cart, is old, is invalidated or failed to refetch. */
export function getCurrentQuote({ data, isSuccess, isPlaceholderData, isStale }) {
	return isSuccess && !isPlaceholderData && !isStale ? data : null;
}

/** Returns the live state of the cart's run: "open" until it is known, and without `runId`. */
export function useCartRunState(runId) {
	return useRunQuery(runId).data?.state ?? "open";
}

/**
 * Looks up the cart's order id once it has been posted, because the response may have been lost.
 * `data` is null if the server has no such order.
 */
export function useSubmittedOrderQuery({ shouldPoll }) {
	const { apiClient } = useServices();
	const { orderId, isSubmitted } = useCartStore();
	const isPlacingOrder = useIsPlacingOrder();
	return useQuery({
		queryKey: checkoutKeys.submittedOrder(orderId),
		queryFn: () => findOrder(apiClient, orderId),
		enabled: isSubmitted && !isPlacingOrder,
		staleTime: 0,
		refetchInterval: shouldPoll && SUBMITTED_ORDER_POLL_INTERVAL_MS,
		meta: { invalidatedBy: [{ type: "order", id: orderId }] },
	});
}

/**
 * Variables: the body of `POST /orders`.
 * @param {(order: import("../services/api/schema").OrderResponse) => void} onPlaced Also called
 *   if the caller has unmounted.
 */
export function usePlaceOrderMutation(onPlaced) {
	const { apiClient } = useServices();
	const queryClient = useQueryClient();
	return useMutation({
		mutationKey: checkoutKeys.placeOrder,
		mutationFn: (request) => placeOrder(apiClient, request),
		onMutate: () => useCartStore.getState().markSubmitted(),
		onSuccess(order) {
			queryClient.setQueryData(orderKeys.detail(order.id), order);
			queryClient.setQueryData(checkoutKeys.submittedOrder(order.id), order);
			onPlaced(order);
		},
		onError(error, { restaurantId }) {
			// These refusals mean that a price, a slot, a card or an availability on screen is out of date.
			if (error.status === 409 || error.status === 422) {
				queryClient.invalidateQueries({ queryKey: checkoutKeys.all });
				queryClient.invalidateQueries({ queryKey: restaurantKeys.detail(restaurantId) });
				queryClient.invalidateQueries({ queryKey: walletKeys.paymentMethods });
			}
		},
		// After a timeout, the order may exist all the same.
		onSettled() {
			queryClient.invalidateQueries({ queryKey: orderKeys.lists });
		},
	});
}

/** Also true for a request that was sent before the caller mounted. */
export function useIsPlacingOrder() {
	return useIsMutating({ mutationKey: checkoutKeys.placeOrder }) > 0;
}

/** @returns {import("../services/api/schema").QuoteRequest} */
export function serializeCart({ orderId, restaurant, run, lines, pickupAt, shouldUseStampReward }) {
	return {
		id: orderId,
		restaurantId: restaurant?.id,
		runId: run?.id,
		pickupAt,
		useStampReward: shouldUseStampReward,
		lines: lines.map(({ menuItemId, quantity, chosenOptions, note }) => ({
			menuItemId,
			quantity,
			chosenOptions,
			note,
		})),
	};
}

async function findOrder(apiClient, orderId) {
	try {
		return await getOrder(apiClient, orderId);
	} catch (error) {
		if (error.code === "not_found") {
			return null;
		}
		throw error;
	}
}
