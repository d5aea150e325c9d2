import { useNavigation } from "@react-navigation/native";

import EmptyStateView from "../ui/EmptyStateView";

/** Replaces a merchant screen's content for a user who is staff at no restaurant. */
export default function NoRestaurantView() {
	const navigation = useNavigation();

	return (
		<EmptyStateView
			illustration="convenience-store"
			title="No restaurant to show"
			message="You're not on a restaurant's staff at the moment."
			actionLabel="Order food"
			onAction={() => navigation.navigate("CustomerTabs")}
		/>
	);
}
