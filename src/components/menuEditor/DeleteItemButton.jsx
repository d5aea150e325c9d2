import { useState } from "react";

import { useDeleteMenuItemMutation } from "../../hooks/useMenuEditor";
import MutationDialog from "../modals/MutationDialog";
import Button from "../ui/Button";

export default function DeleteItemButton({ menuItem, onDeleted }) {
	const deleteMutation = useDeleteMenuItemMutation(menuItem);
	const [isDialogVisible, setIsDialogVisible] = useState(false);

	return (
		<>
			<Button
				label="Delete this dish"
				icon="trash-outline"
				variant="dangerText"
				requiresConnection
				onPress={() => setIsDialogVisible(true)}
			/>
			<MutationDialog
				isVisible={isDialogVisible}
				title={`Delete ${menuItem.name}?`}
				message="It leaves your menu for good. Orders already placed keep it."
				confirmLabel="Delete"
				isDestructive
				mutation={deleteMutation}
				successTitle={`${menuItem.name} deleted`}
				onSuccess={onDeleted}
				onClose={() => setIsDialogVisible(false)}
			/>
		</>
	);
}
