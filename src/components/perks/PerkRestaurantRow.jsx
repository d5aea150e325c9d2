import { useNavigation } from "@react-navigation/native";

import RestaurantThumbnail from "../restaurant/RestaurantThumbnail";
import ListRow from "../ui/ListRow";

/**
 * A row that opens Restaurant. Other props go to ListRow.
 *
 * @param {{restaurant: import("../../services/api/schema").RestaurantSummary}} props
 */
export default function PerkRestaurantRow({ restaurant, ...rowProps }) {
	const navigation = useNavigation();

	return (
		<ListRow
			leading={<RestaurantThumbnail restaurant={restaurant} />}
			title={restaurant.name}
			onPress={() => navigation.navigate("Restaurant", { restaurantId: restaurant.id })}
			{...rowProps}
		/>
	);
}
