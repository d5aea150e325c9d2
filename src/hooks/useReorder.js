import { useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";

import { prepareReorder } from "../services/api/checkout";
import { useCartStore } from "../stores/useCartStore";
import { showToast } from "../stores/useToastStore";
import { subtractLines } from "../utils/cartLines";
import { getErrorMessage } from "../utils/getErrorMessage";
import { playImpactHaptic } from "../utils/haptics";
import { formatItemCount } from "../utils/orderLines";
import { formatUnavailableLines } from "../utils/reorder";
import { useServices } from "./useServices";

/**
 * `startReorder(order)` copies an order's available lines into the cart at their current prices and
 * opens Checkout. If that would discard cart lines, or no line is available, it asks the user: the
 * caller renders a ConfirmDialog with `dialogProps`, which is null until the first such case.
 */
export function useReorder() {
	const navigation = useNavigation();
	const { apiClient } = useServices();
	const mutation = useMutation({ mutationFn: (orderId) => prepareReorder(apiClient, orderId) });
	const [dialogProps, setDialogProps] = useState(null);

	function openDialog({ onConfirm, ...content }) {
		// The content is kept, so that the dialog shows it while it fades out.
		const closeDialog = () => setDialogProps((props) => ({ ...props, isVisible: false }));
		setDialogProps({
			...content,
			isVisible: true,
			onCancel: closeDialog,
			onConfirm() {
				closeDialog();
				onConfirm();
			},
		});
	}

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
				title: "That order isn't available",
				message: formatUnavailableLines(reorder.unavailableLines),
				confirmLabel: "See the menu",
				cancelLabel: "Not now",
				onConfirm: () => navigation.navigate("Restaurant", { restaurantId: restaurant.id }),
			});
		} else if (subtractLines(cart.lines, reorder.lines).length > 0) {
			openDialog({
				title: "Replace your cart?",
				message: `You have ${formatItemCount(cart.lines)} from ${cart.restaurant.name} in your cart. Reordering starts a new one.`,
				confirmLabel: "Replace cart",
				cancelLabel: "Keep my cart",
				isDestructive: true,
				onConfirm: () => openCheckout(restaurant, reorder),
			});
		} else {
			openCheckout(restaurant, reorder);
		}
	}

	function startReorder(order) {
		mutation.mutate(order.id, {
			onSuccess: (reorder) => handleResponse(order.restaurant, reorder),
			onError: (error) =>
				showToast({ tone: "danger", title: "Couldn't reorder", message: getErrorMessage(error) }),
		});
	}

	return { startReorder, isPending: mutation.isPending, dialogProps };
}
