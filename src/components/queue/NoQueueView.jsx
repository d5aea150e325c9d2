import { useNavigation } from "@react-navigation/native";
import { ScrollView, StyleSheet } from "react-native";

import EmptyStateView from "../ui/EmptyStateView";

/**
 * Replaces the queue if restaurant is null or a draft.
 *
 * @param {{restaurant: import("../../services/api/schema").MerchantRestaurantResponse | null}} props
 */
export default function NoQueueView({ restaurant }) {
	const navigation = useNavigation();

	return (
		<ScrollView contentContainerStyle={styles.content}>
			{restaurant ? (
				<EmptyStateView
					illustration="clipboard"
					title="Nearly ready for orders"
					message={`Customers can order from ${restaurant.name} once it's set up and approved.`}
					actionLabel="Finish setting up"
					onAction={restaurant.isOwner ? () => navigation.navigate("RestaurantSetup") : undefined}
				/>
			) : (
				<EmptyStateView
					illustration="convenience-store"
					title="No restaurant to show"
					message="You're not on a restaurant's staff at the moment."
					actionLabel="Order food"
					onAction={() => navigation.navigate("CustomerTabs")}
				/>
			)}
		</ScrollView>
	);
}

const styles = StyleSheet.create({
	content: { flexGrow: 1 },
});
