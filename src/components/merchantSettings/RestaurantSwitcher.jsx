import { useMerchantRestaurantsQuery } from "../../hooks/useMerchantRestaurants";
import { selectRestaurant } from "../../stores/useRestaurantSelectionStore";
import { showToast } from "../../stores/useToastStore";
import { splitAddress } from "../../utils/geocodeResults";
import ListCard from "../ui/ListCard";
import OptionRow from "../ui/OptionRow";
import SectionHeader from "../ui/SectionHeader";

/** Lists the user's restaurants for selection. Renders nothing unless there are several. */
export default function RestaurantSwitcher({ currentRestaurantId }) {
	const { data: restaurants = [] } = useMerchantRestaurantsQuery();

	function switchRestaurant({ id, name }) {
		selectRestaurant(id);
		showToast({ tone: "success", title: `Switched to ${name}` });
	}

	if (restaurants.length < 2) {
		return null;
	}
	return (
		<>
			<SectionHeader title="Switch restaurant" />
			<ListCard role="radiogroup">
				{restaurants.map((restaurant) => (
					<OptionRow
						key={restaurant.id}
						label={restaurant.name}
						description={splitAddress(restaurant.address).firstLine}
						trailingLabel={restaurant.status === "draft" ? "Not finished" : undefined}
						isSelected={restaurant.id === currentRestaurantId}
						onPress={() => switchRestaurant(restaurant)}
					/>
				))}
			</ListCard>
		</>
	);
}
