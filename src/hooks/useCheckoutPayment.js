import { hashKey } from "@tanstack/react-query";
import { useEffect, useEffectEvent } from "react";

import { resetToPlacedOrder } from "../services/navigation/resetToPlacedOrder";
import { useCartStore } from "../stores/useCartStore";
import { showToast } from "../stores/useToastStore";
import { areLinesEquivalent } from "../utils/cartLines";
import { getOrderDifferenceToast } from "../utils/checkoutNotices";
import { playErrorHaptic, playSuccessHaptic } from "../utils/haptics";
import { isOrderVoided } from "../utils/orderStatus";
import { findCheckoutPaymentMethod } from "../utils/paymentMethods";
import {
	serializeCart,
	useIsPlacingOrder,
	usePlaceOrderMutation,
	useSubmittedOrderQuery,
} from "./useCheckout";
import { usePaymentMethodsQuery } from "./useWallet";

/** @typedef {ReturnType<typeof useCheckoutPayment>} CheckoutPayment */

/**
 * Pays for the cart, and opens the order or its run once it is known to be placed, from either the
 * response or a later lookup. If an earlier request placed other lines than the cart now holds,
 * or its order is voided, that order is returned as `earlierOrder`, for Checkout to explain.
 */
export function useCheckoutPayment() {
	const cart = useCartStore();
	const { data: paymentMethods = [] } = usePaymentMethodsQuery();
	const {
		data: submittedOrder,
		isSuccess,
		errorUpdateCount,
	} = useSubmittedOrderQuery({ shouldPoll: true });
	const isPaying = useIsPlacingOrder();

	const paymentMethod = findCheckoutPaymentMethod(paymentMethods, cart.paymentMethodId);
	// Unlike isError, this stays true while the lookup is repeated.
	const hasLookupFailed = errorUpdateCount > 0 && !isSuccess;
	const isUnpaid = submittedOrder?.state === "pending_payment";
	const placedOrder = isUnpaid ? null : submittedOrder;
	const isCartPlaced = Boolean(placedOrder) && isPlacedOrderOfCart(placedOrder, cart);

	function completeCheckout(order) {
		// During the request, the user can leave Checkout and edit the cart, or sign out.
		const currentCart = useCartStore.getState();
		if (!isPlacedOrderOfCart(order, currentCart)) {
			return;
		}
		const toast = getOrderDifferenceToast(order, { ...currentCart, paymentMethod });
		if (toast) {
			showToast(toast);
		}
		playSuccessHaptic();
		resetToPlacedOrder(order);
		currentCart.clearCart();
	}

	const mutation = usePlaceOrderMutation(completeCheckout);

	const handleCartPlaced = useEffectEvent(() => completeCheckout(placedOrder));
	useEffect(() => {
		if (isCartPlaced) {
			handleCartPlaced();
		}
	}, [isCartPlaced]);

	function buildRequest(expectedTotalCents) {
		return {
			...serializeCart(cart),
			pickupCode: cart.pickupCode,
			paymentMethodId: paymentMethod?.id ?? null,
			expectedTotalCents,
		};
	}

	const expectedTotalCents = mutation.variables?.expectedTotalCents;
	const isRequestUnchanged =
		hashKey([mutation.variables]) === hashKey([buildRequest(expectedTotalCents)]);
	const error = isRequestUnchanged ? mutation.error : null;

	return {
		paymentMethod,
		isPaying,
		/** True if an earlier request may still place the order, or may have placed it. */
		isUnconfirmed: !isPaying && (hasLookupFailed || (isUnpaid && submittedOrder.isActive)),
		earlierOrder: isCartPlaced ? null : placedOrder,
		/** The failure of the last request, until the user changes the cart, the time or the card. */
		error,
		isDeclined: error?.code === "card_declined",
		/** The total of the last request. */
		expectedTotalCents,
		payTotal: (totalCents) =>
			mutation.mutate(buildRequest(totalCents), { onError: playErrorHaptic }),
		clearError: mutation.reset,
	};
}

function isPlacedOrderOfCart(order, cart) {
	return (
		order.id === cart.orderId &&
		!isOrderVoided(order) &&
		areLinesEquivalent(order.lines, cart.lines)
	);
}
