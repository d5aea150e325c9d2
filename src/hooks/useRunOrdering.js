import { useNavigation } from "@react-navigation/native";

import { showErrorToast } from "../services/showErrorToast";
import { useCartStore } from "../stores/useCartStore";
import { showToast } from "../stores/useToastStore";
import { getReplaceCartDialog } from "../utils/getReplaceCartDialog";
import { playImpactHaptic } from "../utils/haptics";
import { describeUnavailableOrder } from "../utils/reorder";
import { useConfirmDialog } from "./useConfirmDialog";
import { usePrepareReorderMutation } from "./useReorder";
import { useJoinRunMutation } from "./useRuns";

/**
 * Both actions join `run` and tie the cart to it. `openMenu` then opens Restaurant; `addLastOrder`
 * adds the lines of `run.lastOrderId` and opens Checkout. The caller renders a ConfirmDialog with
 * `dialogProps`, which is null until there is something to ask.
 * @param {import("../services/api/schema").RunSummary} run `addLastOrder` requires a RunResponse.
 */
export function useRunOrdering(run) {
	const navigation = useNavigation();
	const { openDialog, dialogProps } = useConfirmDialog();
	const joinMutation = useJoinRunMutation();
	const reorderMutation = usePrepareReorderMutation();

	function sendMutation(mutation, variables, onSuccess) {
		mutation.mutate(variables, {
			// The user can open another screen during the request.
			onSuccess: (response) => navigation.isFocused() && onSuccess(response),
			onError: (error) => showErrorToast("Couldn't start your order", error),
		});
	}

	function joinRun(onJoined) {
		sendMutation(joinMutation, run.id, () => {
			useCartStore.getState().attachRun(run);
			playImpactHaptic();
			onJoined();
		});
	}

	function joinAfterConfirmation(onJoined) {
		const cart = useCartStore.getState();
		if (cart.restaurant && cart.restaurant.id !== run.restaurantId) {
			openDialog({
				...getReplaceCartDialog(cart, "Ordering in this run"),
				onConfirm: () => joinRun(onJoined),
			});
		} else {
			joinRun(onJoined);
		}
	}

	function openMenu() {
		joinAfterConfirmation(() =>
			navigation.navigate("Restaurant", { restaurantId: run.restaurantId }),
		);
	}

	function handleReorder(reorder) {
		if (reorder.lines.length === 0) {
			showToast({ tone: "accent", ...describeUnavailableOrder(reorder) });
			return;
		}
		joinAfterConfirmation(() => {
			useCartStore.getState().addReorder(run.restaurant, reorder);
			navigation.navigate("Checkout", undefined, { pop: true });
		});
	}

	return {
		openMenu,
		addLastOrder: () => sendMutation(reorderMutation, run.lastOrderId, handleReorder),
		isPending: joinMutation.isPending || reorderMutation.isPending,
		dialogProps,
	};
}
