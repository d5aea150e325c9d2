import { useState } from "react";

import { useCancelOrderMutation } from "../../hooks/useOrders";
import ConfirmDialog from "../modals/ConfirmDialog";
import Banner from "../ui/Banner";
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
					requiresConnection
					onPress={requestCancellation}
				/>
			)}
			{isCancelRequested && order.isActive && order.acceptedAt !== null && (
				<Banner
					tone="danger"
					message={`${order.restaurant.name} has already accepted your order, so it can't be cancelled.`}
				/>
			)}
			<ConfirmDialog
				isVisible={isCancelRequested && isCancellable}
				title="Cancel this order?"
				message={`${order.restaurant.name} won't make it, and you won't be charged.`}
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
