import { useNavigation } from "@react-navigation/native";

import { useCurrentRestaurantQuery } from "../../hooks/useMerchantRestaurants";
import EmptyStateView from "../ui/EmptyStateView";
import QueryBoundary from "../ui/QueryBoundary";
import Screen from "../ui/Screen";
import NoRestaurantView from "./NoRestaurantView";

/**
 * Renders a merchant screen with the current restaurant. Until then, or without access, it renders
 * a Screen of its own, which receives the other props.
 *
 * @param {object} props
 * @param {boolean} [props.isOwnerRequired]
 * @param {import("react").ReactNode} props.skeleton
 * @param {(restaurant: import("../../services/api/schema").MerchantRestaurantResponse) => import("react").ReactNode} props.children
 */
export default function StaffGuard({
	isOwnerRequired = false,
	skeleton,
	children,
	...screenProps
}) {
	const navigation = useNavigation();
	const restaurantQuery = useCurrentRestaurantQuery();
	const restaurant = restaurantQuery.data;

	if (restaurant && (restaurant.isOwner || !isOwnerRequired)) {
		return children(restaurant);
	}
	return (
		<Screen {...screenProps}>
			<QueryBoundary query={restaurantQuery} skeleton={skeleton}>
				{() =>
					restaurant ? (
						<EmptyStateView
							illustration="locked"
							title="Only owners can see this"
							message={`Ask an owner of ${restaurant.name} if you need something from here.`}
							actionLabel="Back to orders"
							onAction={() => navigation.popTo("MerchantTabs", { screen: "MerchantQueue" })}
						/>
					) : (
						<NoRestaurantView />
					)
				}
			</QueryBoundary>
		</Screen>
	);
}
