import { useCurrentRestaurantQuery } from "../../hooks/useMerchantRestaurants";
import EmptyStateView from "../ui/EmptyStateView";
import FormSkeleton from "../ui/FormSkeleton";
import QueryBoundary from "../ui/QueryBoundary";
import Screen from "../ui/Screen";

/**
 * Renders `children(restaurant)` if the user owns the current restaurant, or else a whole screen for
 * the loading, error or forbidden state.
 */
export default function OwnedRestaurantBoundary({ children }) {
	const restaurantQuery = useCurrentRestaurantQuery();

	if (restaurantQuery.data?.isOwner) {
		return children(restaurantQuery.data);
	}
	return (
		<Screen>
			<QueryBoundary query={restaurantQuery} skeleton={<FormSkeleton />}>
				{() => (
					<EmptyStateView
						illustration="locked"
						title="For owners only"
						message="Ask the restaurant's owner to change this."
					/>
				)}
			</QueryBoundary>
		</Screen>
	);
}
