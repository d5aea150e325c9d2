import { useNavigation } from "@react-navigation/native";

import EmptyStateView from "../ui/EmptyStateView";
import ListCard from "../ui/ListCard";
import Screen from "../ui/Screen";
import DeleteDraftRow from "./DeleteDraftRow";
import RestaurantSwitcher from "./RestaurantSwitcher";
import SwitchToOrderingRow from "./SwitchToOrderingRow";

/** Replaces the merchant tabs while the owner has not submitted `restaurant`. */
export default function DraftRestaurantView({ restaurant }) {
	const navigation = useNavigation();

	return (
		<Screen headerVariant="none">
			<EmptyStateView
				illustration="convenience-store"
				title={`Finish setting up ${restaurant.name}`}
				message="Everything so far is saved. You're a few steps from your first order."
				actionLabel="Continue setup"
				onAction={() => navigation.navigate("RestaurantSetup")}
			/>
			<RestaurantSwitcher currentRestaurantId={restaurant.id} />
			<ListCard>
				<SwitchToOrderingRow />
				{restaurant.isOwner && <DeleteDraftRow restaurant={restaurant} />}
			</ListCard>
		</Screen>
	);
}
