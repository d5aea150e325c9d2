import { useState } from "react";

import { useAccountQuery } from "../../hooks/useAccount";
import { useLeaveRestaurantMutation } from "../../hooks/useMerchantRestaurants";
import ConfirmDialog from "../modals/ConfirmDialog";
import ListRow from "../ui/ListRow";

/** @param {{restaurant: import("../../services/api/schema").MerchantRestaurantResponse}} props */
export default function LeaveRestaurantRow({ restaurant }) {
	const { data: account } = useAccountQuery();
	const leaveMutation = useLeaveRestaurantMutation(restaurant.id);
	const [isDialogVisible, setIsDialogVisible] = useState(false);

	function closeDialog() {
		setIsDialogVisible(false);
		leaveMutation.reset();
	}

	return (
		<>
			<ListRow
				icon="exit-outline"
				title="Leave this restaurant"
				isDestructive
				onPress={() => setIsDialogVisible(true)}
			/>
			<ConfirmDialog
				isVisible={isDialogVisible}
				title={`Leave ${restaurant.name}?`}
				message="You'll no longer see its orders. To come back, you'd need a new invitation."
				confirmLabel="Leave restaurant"
				cancelLabel="Stay"
				isDestructive
				isLoading={leaveMutation.isPending}
				error={leaveMutation.error}
				onConfirm={() => leaveMutation.mutate(account.id, { onSuccess: closeDialog })}
				onCancel={closeDialog}
			/>
		</>
	);
}
