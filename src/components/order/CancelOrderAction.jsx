import { useEffect, useState } from "react";

import { useCancelOrderMutation } from "../../hooks/useOrders";
import { showToast } from "../../stores/useToastStore";
import ConfirmDialog from "../modals/ConfirmDialog";
import Button from "../ui/Button";

/**
 * Cancels a placed order after confirmation. Keep it mounted in every state: if staff accept the
 * order during the confirmation, it closes the dialog and gives the reason.
 *
 * @param {object} props
 * @param {import("../../services/api/schema").OrderResponse} props.order
 */
export default function CancelOrderAction({ order }) {
	const cancelMutation = useCancelOrderMutation();
	const [isCancelRequested, setIsCancelRequested] = useState(false);
	const isCancellable = order.state === "placed";
	const isRefused = isCancelRequested && order.acceptedAt !== null;
	const restaurantName = order.restaurant.name;

	useEffect(() => {
		if (isRefused) {
			showToast({
				tone: "danger",
				title: "Too late to cancel",
				message: `${restaurantName} has already accepted your order.`,
			});
		}
	}, [isRefused, restaurantName]);

	function requestCancellation() {
		cancelMutation.reset();
		setIsCancelRequested(true);
	}

	return (
		<>
			{isCancellable && (
				<Button
					label="Cancel order"
					variant="dangerText"
					size="small"
					requiresConnection
					onPress={requestCancellation}
				/>
			)}
			<ConfirmDialog
				isVisible={isCancelRequested && isCancellable}
				title="Cancel this order?"
				message={`${restaurantName} won't make it, and you won't be charged.`}
				confirmLabel="Yes, cancel it"
				cancelLabel="Keep order"
				isDestructive
				isLoading={cancelMutation.isPending}
				error={cancelMutation.error}
				onConfirm={() => cancelMutation.mutate(order.id)}
				onCancel={() => setIsCancelRequested(false)}
			/>
		</>
	);
}
