import { useEffect, useState, useSyncExternalStore } from "react";

import { useMerchantRestaurantsQuery } from "../../../hooks/useMerchantRestaurants";
import { useSetupProgressStore } from "../../../stores/useSetupProgressStore";
import SetupWizard from "../../merchantSetup/SetupWizard";
import SubmittedView from "../../merchantSetup/SubmittedView";
import FormSkeleton from "../../ui/FormSkeleton";
import QueryBoundary from "../../ui/QueryBoundary";
import Screen from "../../ui/Screen";

const { onFinishHydration, hasHydrated } = useSetupProgressStore.persist;

/** Resumes the user's draft restaurant, or else starts a new one. */
export default function RestaurantSetupScreen({ navigation }) {
	const restaurantsQuery = useMerchantRestaurantsQuery();
	const isProgressRestored = useSyncExternalStore(onFinishHydration, hasHydrated);
	// Identifies the restaurant after its submission, when it is no longer a draft.
	const [restaurantId, setRestaurantId] = useState(null);
	const restaurant = restaurantsQuery.data?.find(({ id, status, isOwner }) =>
		restaurantId ? id === restaurantId : isOwner && status === "draft",
	);

	if (restaurant && !restaurantId) {
		setRestaurantId(restaurant.id);
	}

	// Becoming staff removes PlacesSetup from below this route, which leaves Back with no destination.
	useEffect(
		() =>
			navigation.addListener("state", () => {
				const [{ key, name }] = navigation.getState().routes;
				if (name === "RestaurantSetup") {
					navigation.reset({ index: 1, routes: [{ name: "MerchantTabs" }, { key, name }] });
				}
			}),
		[navigation],
	);

	if (!restaurantsQuery.data || !isProgressRestored) {
		return (
			<Screen title="Add your restaurant">
				<QueryBoundary query={restaurantsQuery} skeleton={<FormSkeleton />}>
					{() => null}
				</QueryBoundary>
			</Screen>
		);
	}
	if (restaurant && restaurant.status !== "draft") {
		return <SubmittedView restaurant={restaurant} />;
	}
	return <SetupWizard restaurant={restaurant} />;
}
