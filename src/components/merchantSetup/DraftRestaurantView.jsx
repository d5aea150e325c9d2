import { useNavigation } from "@react-navigation/native";

import RestaurantSwitcher from "../merchantSettings/RestaurantSwitcher";
import SwitchToOrderingRow from "../merchantSettings/SwitchToOrderingRow";
import Button from "../ui/Button";
import ListCard from "../ui/ListCard";
import Screen from "../ui/Screen";
import DeleteDraftRow from "./DeleteDraftRow";
import SetupStatusCard from "./SetupStatusCard";

/** Replaces the merchant tabs while the owner has not submitted `restaurant`. */
export default function DraftRestaurantView({ restaurant }) {
	const navigation = useNavigation();

	return (
		<Screen headerVariant="none">
			<SetupStatusCard
				restaurant={restaurant}
				title={`Finish setting up ${restaurant.name}`}
				message="Everything so far is saved. You're a few steps from your first order."
			>
				<Button label="Continue setup" onPress={() => navigation.navigate("RestaurantSetup")} />
			</SetupStatusCard>
			<RestaurantSwitcher currentRestaurantId={restaurant.id} />
			<ListCard>
				<SwitchToOrderingRow />
				<DeleteDraftRow restaurant={restaurant} />
			</ListCard>
		</Screen>
	);
}
