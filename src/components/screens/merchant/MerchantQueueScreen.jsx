import { useCurrentRestaurantQuery } from "../../../hooks/useMerchantRestaurants";
import MerchantStatusBadge from "../../queue/MerchantStatusBadge";
import QueueBoard from "../../queue/QueueBoard";
import QueueSkeleton from "../../queue/QueueSkeleton";
import EmptyStateView from "../../ui/EmptyStateView";
import IconButton from "../../ui/IconButton";
import QueryBoundary from "../../ui/QueryBoundary";
import Screen from "../../ui/Screen";

export default function MerchantQueueScreen({ navigation }) {
	const restaurantQuery = useCurrentRestaurantQuery();
	const restaurant = restaurantQuery.data;

	function openCustomerTabs() {
		navigation.navigate("CustomerTabs");
	}

	return (
		<Screen
			title="Orders"
			overline={restaurant?.name}
			headerVariant="large"
			isScrollable={false}
			headerAction={
				<>
					{restaurant && <MerchantStatusBadge restaurant={restaurant} />}
					<IconButton
						icon="swap-horizontal"
						variant="filled"
						label="Switch to ordering"
						onPress={openCustomerTabs}
					/>
				</>
			}
		>
			<QueryBoundary query={restaurantQuery} skeleton={<QueueSkeleton />}>
				{() =>
					restaurant ? (
						<QueueBoard key={restaurant.id} restaurant={restaurant} />
					) : (
						<EmptyStateView
							illustration="convenience-store"
							title="No restaurant to show"
							message="You're not on a restaurant's staff at the moment."
							actionLabel="Order food"
							onAction={openCustomerTabs}
						/>
					)
				}
			</QueryBoundary>
		</Screen>
	);
}
