import { useState } from "react";

import { useAccountQuery } from "../../hooks/useAccount";
import { useLeaveRestaurantMutation } from "../../hooks/useMerchantRestaurants";
import MutationDialog from "../modals/MutationDialog";
import ListRow from "../ui/ListRow";

/** @param {{restaurant: import("../../services/api/schema").MerchantRestaurantResponse}} props */
export default function LeaveRestaurantRow({ restaurant }) {
	const { data: account } = useAccountQuery();
	const leaveMutation = useLeaveRestaurantMutation(restaurant.id);
	const [isDialogVisible, setIsDialogVisible] = useState(false);

	return (
		<>
			<ListRow
				icon="exit-outline"
				title="Leave this restaurant"
				isDestructive
				onPress={() => setIsDialogVisible(true)}
			/>
			<MutationDialog
				isVisible={isDialogVisible}
				title={`Leave ${restaurant.name}?`}
				message="You'll no longer see its orders. To come back, you'd need a new invitation."
				confirmLabel="Leave restaurant"
				cancelLabel="Stay"
				isDestructive
				mutation={leaveMutation}
				variables={account?.id}
				successTitle={`You left ${restaurant.name}`}
				onClose={() => setIsDialogVisible(false)}
			/>
		</>
	);
}
