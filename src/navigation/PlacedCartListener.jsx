import { useEffect } from "react";

import { useSubmittedOrderQuery } from "../hooks/useCheckout";
import { navigationRef } from "../services/navigation/navigationRef";
import { openOrder } from "../services/navigation/openOrder";
import { useCartStore } from "../stores/useCartStore";
import { showToast } from "../stores/useToastStore";
import { areLinesEquivalent } from "../utils/cartLines";
import { isOrderVoided } from "../utils/orderStatus";

/**
 * Clears a cart whose order was placed by a request with a lost response. The lookup runs at launch,
 * on a return to the foreground and on the order's events. Checkout, while it is open, handles the
 * result itself; it also explains a voided order and a cart with later edits.
 */
export default function PlacedCartListener() {
	const { data: order } = useSubmittedOrderQuery({ shouldPoll: false });

	useEffect(() => {
		if (!order || order.state === "pending_payment" || isOrderVoided(order) || isCheckoutOpen()) {
			return;
		}
		const { orderId, lines, clearCart } = useCartStore.getState();
		if (orderId === order.id && (lines.length === 0 || areLinesEquivalent(lines, order.lines))) {
			clearCart();
			showToast({
				tone: "success",
				title: "Your order went through",
				message: `It reached ${order.restaurant.name}, so there's no need to pay again.`,
				onPress: () => openOrder(order.id),
			});
		}
	}, [order]);

	return null;
}

function isCheckoutOpen() {
	return navigationRef.getRootState().routes.some(({ name }) => name === "Checkout");
}
