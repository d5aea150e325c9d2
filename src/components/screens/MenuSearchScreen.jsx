import { useRestaurantWithMenuQuery } from "../../hooks/useRestaurants";
import MenuSearch from "../menu/MenuSearch";
import RestaurantSkeleton from "../restaurant/RestaurantSkeleton";
import QueryBoundary from "../ui/QueryBoundary";
import Screen from "../ui/Screen";

/** Route params: `restaurantId`. Searches the cached menu, so it also works offline. */
export default function MenuSearchScreen({ route }) {
	const query = useRestaurantWithMenuQuery(route.params.restaurantId);

	if (query.data) {
		return <MenuSearch {...query.data} />;
	}
	return (
		<Screen>
			<QueryBoundary query={query} skeleton={<RestaurantSkeleton />} />
		</Screen>
	);
}
