import { StyleSheet } from "react-native";

import { useCurrentRestaurantQuery } from "../../../hooks/useMerchantRestaurants";
import { useThemedStyles } from "../../../hooks/useThemedStyles";
import QueueBoard from "../../queue/QueueBoard";
import QueueHeader from "../../queue/QueueHeader";
import QueueSkeleton from "../../queue/QueueSkeleton";
import NoRestaurantView from "../../staff/NoRestaurantView";
import OfflineBanner from "../../ui/OfflineBanner";
import QueryBoundary from "../../ui/QueryBoundary";
import Screen from "../../ui/Screen";

export default function MerchantQueueScreen() {
	const styles = useThemedStyles(createStyleSheet);
	const restaurantQuery = useCurrentRestaurantQuery();
	const restaurant = restaurantQuery.data;

	return (
		<Screen headerVariant="none" hasTopInset={false} isScrollable={false}>
			<QueueHeader restaurant={restaurant} />
			{restaurant ? (
				<QueueBoard key={restaurant.id} restaurant={restaurant} />
			) : (
				<>
					<OfflineBanner style={styles.offlineBanner} />
					<QueryBoundary query={restaurantQuery} skeleton={<QueueSkeleton />}>
						{() => <NoRestaurantView />}
					</QueryBoundary>
				</>
			)}
		</Screen>
	);
}

function createStyleSheet({ spacing }) {
	return StyleSheet.create({
		offlineBanner: { marginHorizontal: spacing.page, marginVertical: spacing.xs },
	});
}
