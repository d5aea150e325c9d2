import { useDeleteMenuItemMutation } from "../../hooks/useMenuEditor";
import DeleteButton from "../modals/DeleteButton";

export default function DeleteItemButton({ menuItem, onDeleted }) {
	const deleteMutation = useDeleteMenuItemMutation(menuItem);

	return (
		<DeleteButton
			label="Delete this dish"
			title={`Delete ${menuItem.name}?`}
			message="It leaves your menu for good. Orders already placed keep it."
			mutation={deleteMutation}
			successTitle={`${menuItem.name} deleted`}
			onSuccess={onDeleted}
		/>
	);
}
