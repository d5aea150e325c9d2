import { useState } from "react";

import { useDeleteMenuItemMutation } from "../../hooks/useMenuEditor";
import { showToast } from "../../stores/useToastStore";
import ConfirmDialog from "../modals/ConfirmDialog";
import Button from "../ui/Button";

export default function DeleteItemButton({ menuItem, onDeleted }) {
	const [isConfirming, setIsConfirming] = useState(false);
	const deleteMutation = useDeleteMenuItemMutation(menuItem);

	function openDialog() {
		deleteMutation.reset();
		setIsConfirming(true);
	}

	function handleDeleted() {
		setIsConfirming(false);
		showToast({ tone: "success", title: `${menuItem.name} deleted` });
		onDeleted();
	}

	return (
		<>
			<Button
				label="Delete this dish"
				icon="trash-outline"
				variant="dangerText"
				requiresConnection
				onPress={openDialog}
			/>
			<ConfirmDialog
				isVisible={isConfirming}
				title={`Delete ${menuItem.name}?`}
				message="It leaves your menu for good. Orders already placed keep it."
				confirmLabel="Delete"
				isDestructive
				isLoading={deleteMutation.isPending}
				error={deleteMutation.error}
				onConfirm={() => deleteMutation.mutate(undefined, { onSuccess: handleDeleted })}
				onCancel={() => setIsConfirming(false)}
			/>
		</>
	);
}
