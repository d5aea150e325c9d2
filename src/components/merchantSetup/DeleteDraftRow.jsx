import { useState } from "react";

import { useDeleteDraftRestaurantMutation } from "../../hooks/useMerchantRestaurants";
import MutationDialog from "../modals/MutationDialog";
import ListRow from "../ui/ListRow";

/** @param {{restaurant: import("../../services/api/schema").MerchantRestaurantResponse}} props */
export default function DeleteDraftRow({ restaurant }) {
	const deleteMutation = useDeleteDraftRestaurantMutation(restaurant.id);
	const [isDialogVisible, setIsDialogVisible] = useState(false);

	return (
		<>
			<ListRow
				icon="trash-outline"
				title="Delete this draft"
				isDestructive
				onPress={() => setIsDialogVisible(true)}
			/>
			<MutationDialog
				isVisible={isDialogVisible}
				title={`Delete ${restaurant.name}?`}
				message="Its details, hours and menu will be deleted. You can't undo this."
				confirmLabel="Delete draft"
				cancelLabel="Keep it"
				isDestructive
				mutation={deleteMutation}
				successTitle="Draft deleted"
				onClose={() => setIsDialogVisible(false)}
			/>
		</>
	);
}
