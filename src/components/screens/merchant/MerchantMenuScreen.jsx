import { useCurrentRestaurantQuery } from "../../../hooks/useMerchantRestaurants";
import MenuEditor from "../../menuEditor/MenuEditor";
import MenuEditorSkeleton from "../../menuEditor/MenuEditorSkeleton";
import NoRestaurantView from "../../staff/NoRestaurantView";
import QueryBoundary from "../../ui/QueryBoundary";
import Screen from "../../ui/Screen";

export default function MerchantMenuScreen() {
	const restaurantQuery = useCurrentRestaurantQuery();

	return (
		<Screen
			title="Menu"
			overline={restaurantQuery.data?.name}
			headerVariant="large"
			isScrollable={false}
		>
			<QueryBoundary query={restaurantQuery} skeleton={<MenuEditorSkeleton />}>
				{(restaurant) =>
					restaurant ? <MenuEditor restaurant={restaurant} /> : <NoRestaurantView />
				}
			</QueryBoundary>
		</Screen>
	);
}
