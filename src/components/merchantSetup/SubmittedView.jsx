import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";

import { selectRestaurant } from "../../stores/useRestaurantSelectionStore";
import { setSetupProgress } from "../../stores/useSetupProgressStore";
import { playSuccessHaptic } from "../../utils/haptics";
import Button from "../ui/Button";
import EmptyStateView from "../ui/EmptyStateView";
import Screen from "../ui/Screen";

/** @param {{restaurant: import("../../services/api/schema").MerchantRestaurantResponse}} props */
export default function SubmittedView({ restaurant: { id, name, status } }) {
	const navigation = useNavigation();
	const isLive = status === "approved";

	useEffect(() => {
		playSuccessHaptic();
		setSetupProgress(null);
	}, []);

	function openQueue() {
		selectRestaurant(id);
		navigation.reset({ routes: [{ name: "MerchantTabs" }] });
	}

	return (
		<Screen headerVariant="none" footer={<Button label="Go to your orders" onPress={openQueue} />}>
			{isLive ? (
				<EmptyStateView
					illustration="party-popper"
					title={`${name} is live`}
					message="Customers nearby can find you now, and order whenever you're open."
				/>
			) : (
				<EmptyStateView
					illustration="hourglass-not-done"
					title={`${name} is being reviewed`}
					message="Customers can order as soon as it's approved. Until then, you can work on your menu and invite your staff."
				/>
			)}
		</Screen>
	);
}
