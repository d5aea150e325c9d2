import { useState } from "react";

import { useDeletePlaceMutation } from "../../hooks/usePlaces";
import ConfirmDialog from "../modals/ConfirmDialog";
import Button from "../ui/Button";

/**
 * @param {object} props
 * @param {import("../../services/api/schema").PlaceKind} props.kind
 * @param {boolean} props.isLastPlace
 * @param {() => void} props.onRemoved
 */
export default function RemovePlaceButton({ kind, isLastPlace, onRemoved }) {
	const [isDialogVisible, setIsDialogVisible] = useState(false);
	const deleteMutation = useDeletePlaceMutation();

	function openDialog() {
		deleteMutation.reset();
		setIsDialogVisible(true);
	}

	return (
		<>
			<Button
				label="Remove"
				variant="dangerText"
				size="small"
				requiresConnection
				onPress={openDialog}
			/>
			<ConfirmDialog
				isVisible={isDialogVisible}
				title={`Remove your ${kind} address?`}
				message={
					isLastPlace
						? "It's your only saved place. You'll need to add another before you can order."
						: "You'll no longer see the places near it."
				}
				confirmLabel="Remove address"
				cancelLabel="Keep it"
				isDestructive
				isLoading={deleteMutation.isPending}
				error={deleteMutation.error}
				onConfirm={() => deleteMutation.mutate(kind, { onSuccess: onRemoved })}
				onCancel={() => setIsDialogVisible(false)}
			/>
		</>
	);
}
