import { useCurrentRestaurantQuery } from "../../../hooks/useMerchantRestaurants";
import OrderLookup from "../../queue/OrderLookup";
import NoRestaurantView from "../../staff/NoRestaurantView";
import QueryBoundary from "../../ui/QueryBoundary";
import Screen from "../../ui/Screen";
import Skeleton from "../../ui/Skeleton";

export default function FindOrderScreen() {
	const restaurantQuery = useCurrentRestaurantQuery();

	return (
		<Screen title="Find an order">
			<QueryBoundary query={restaurantQuery} skeleton={<Skeleton height={360} radius="hero" />}>
				{(restaurant) =>
					restaurant ? <OrderLookup restaurant={restaurant} /> : <NoRestaurantView />
				}
			</QueryBoundary>
		</Screen>
	);
}
