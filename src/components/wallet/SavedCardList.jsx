import { useState } from "react";

import { useDeletePaymentMethodMutation } from "../../hooks/useWallet";
import { formatCardName, getCardDeletionMessage } from "../../utils/paymentMethods";
import ConfirmDialog from "../modals/ConfirmDialog";
import Banner from "../ui/Banner";
import EmptyStateView from "../ui/EmptyStateView";
import SavedCard from "./SavedCard";

/** @param {{paymentMethods: import("../../services/api/schema").PaymentMethodResponse[]}} props */
export default function SavedCardList({ paymentMethods }) {
	const deleteMutation = useDeletePaymentMethodMutation();
	// Holds the dialog's text, which must not change while it fades out after the deletion.
	const [deletion, setDeletion] = useState({ isVisible: false });
	const isEmpty = paymentMethods.length === 0;
	const hasDefault = paymentMethods.some(({ isDefault }) => isDefault);

	function openDialog(paymentMethod) {
		deleteMutation.reset();
		setDeletion({
			isVisible: true,
			paymentMethodId: paymentMethod.id,
			title: `Delete ${formatCardName(paymentMethod)}?`,
			message: getCardDeletionMessage(paymentMethod, paymentMethods.length),
		});
	}

	function closeDialog() {
		setDeletion({ ...deletion, isVisible: false });
	}

	return (
		<>
			{isEmpty && (
				<EmptyStateView
					illustration="credit-card"
					title="No cards yet"
					message="Add a personal or company card, and paying takes one tap."
				/>
			)}
			{!isEmpty && !hasDefault && (
				<Banner message="You have no default card, so checkout will ask which one to use." />
			)}
			{paymentMethods.map((paymentMethod) => (
				<SavedCard
					key={paymentMethod.id}
					paymentMethod={paymentMethod}
					onDelete={() => openDialog(paymentMethod)}
				/>
			))}
			<ConfirmDialog
				isVisible={deletion.isVisible}
				title={deletion.title}
				message={deletion.message}
				confirmLabel="Delete card"
				cancelLabel="Keep card"
				isDestructive
				isLoading={deleteMutation.isPending}
				error={deleteMutation.error}
				onConfirm={() =>
					deleteMutation.mutate(deletion.paymentMethodId, { onSuccess: closeDialog })
				}
				onCancel={closeDialog}
			/>
		</>
	);
}
