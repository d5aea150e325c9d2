import { useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";

import { prepareReorder } from "../services/api/checkout";
import { showErrorToast } from "../services/showErrorToast";
import { useCartStore } from "../stores/useCartStore";
import { subtractLines } from "../utils/cartLines";
import { getReplaceCartDialog } from "../utils/getReplaceCartDialog";
import { playImpactHaptic } from "../utils/haptics";
import { describeUnavailableOrder } from "../utils/reorder";
import { useConfirmDialog } from "./useConfirmDialog";
import { useServices } from "./useServices";

/** Variables: the id of the order to repeat. */
export function usePrepareReorderMutation() {
	const { apiClient } = useServices();
	return useMutation({ mutationFn: (orderId) => prepareReorder(apiClient, orderId) });
}

/**
 * `startReorder(order)` copies an order's available lines into the cart at their current prices and
 * opens Checkout. If that would discard cart lines, or no line is available, it asks the user: the
 * caller renders a ConfirmDialog with `dialogProps`, which is null until the first such case.
 */
export function useReorder() {
	const navigation = useNavigation();
	const mutation = usePrepareReorderMutation();
	const { openDialog, dialogProps } = useConfirmDialog();

	function openCheckout(restaurant, reorder) {
		useCartStore.getState().replaceCart(restaurant, reorder);
		playImpactHaptic();
		navigation.navigate("Checkout", undefined, { pop: true });
	}

	function handleResponse(restaurant, reorder) {
		// The user can open another screen during the request.
		if (!navigation.isFocused()) {
			return;
		}
		const cart = useCartStore.getState();
		if (reorder.lines.length === 0) {
			openDialog({
				...describeUnavailableOrder(reorder),
				confirmLabel: "See the menu",
				cancelLabel: "Not now",
				onConfirm: () => navigation.navigate("Restaurant", { restaurantId: restaurant.id }),
			});
		} else if (subtractLines(cart.lines, reorder.lines).length > 0) {
			openDialog({
				...getReplaceCartDialog(cart, "Reordering"),
				onConfirm: () => openCheckout(restaurant, reorder),
			});
		} else {
			openCheckout(restaurant, reorder);
		}
	}

	function startReorder(order) {
		mutation.mutate(order.id, {
			onSuccess: (reorder) => handleResponse(order.restaurant, reorder),
			onError: (error) => showErrorToast("Couldn't reorder", error),
		});
	}

	return { startReorder, isPending: mutation.isPending, dialogProps };
}
