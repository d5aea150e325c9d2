import { useIsOffline } from "../../hooks/useIsOffline";
import { useUpdateRestaurantMutation } from "../../hooks/useMerchantRestaurants";
import { showErrorToast } from "../../services/showErrorToast";
import SwitchRow from "../ui/SwitchRow";

/** @param {{restaurant: import("../../services/api/schema").MerchantRestaurantResponse}} props */
export default function AcceptingOrdersRow({ restaurant }) {
	const isOffline = useIsOffline();
	const updateMutation = useUpdateRestaurantMutation(restaurant.id);
	const { acceptingOrders } = updateMutation.isPending ? updateMutation.variables : restaurant;

	return (
		<SwitchRow
			icon="power"
			title="Take orders"
			subtitle={acceptingOrders ? "While you're open" : "Off until you turn it on"}
			value={acceptingOrders}
			disabled={isOffline || updateMutation.isPending}
			onChange={(value) =>
				updateMutation.mutate({ acceptingOrders: value }, { onError: showSaveError })
			}
		/>
	);
}

function showSaveError(error) {
	showErrorToast("That wasn't saved", error);
}
