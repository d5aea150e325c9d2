import { getCuisine } from "../../constants/cuisines";
import { useNearbyRestaurantsQuery } from "../../hooks/useRestaurants";
import { useSelectedPlace } from "../../hooks/useSelectedPlace";
import { calculateDistanceMeters, formatDistance } from "../../utils/distance";
import { DEFAULT_RADIUS_METERS } from "../../utils/restaurantFilters";
import AppText from "../ui/AppText";
import ListCard from "../ui/ListCard";
import QueryBoundary from "../ui/QueryBoundary";
import SectionHeader from "../ui/SectionHeader";
import Skeleton from "../ui/Skeleton";
import PerkRestaurantRow from "./PerkRestaurantRow";

const MAX_NEARBY_RESTAURANT_COUNT = 5;

/**
 * The plan's restaurants, or the nearest ones if every restaurant is eligible.
 *
 * @param {{mealPlan: import("../../services/api/schema").OwnMealPlan | null}} props
 */
export default function EligibleRestaurantSection({ mealPlan }) {
	const place = useSelectedPlace();

	return (
		<>
			<SectionHeader title="Where you can use it" />
			{mealPlan?.restaurantIds.length > 0 ? (
				<>
					<AppText variant="caption" color="textSecondary">
						{mealPlan.restaurants.length > 0
							? "Your meal plan only pays at these places."
							: "None of your plan's restaurants is on Swingby right now. Let your admin know."}
					</AppText>
					<RestaurantList restaurants={mealPlan.restaurants} place={place} />
				</>
			) : (
				<>
					<AppText variant="caption" color="textSecondary">
						Every restaurant on Swingby takes it.
					</AppText>
					{place && <NearbyRestaurantList place={place} />}
				</>
			)}
		</>
	);
}

function NearbyRestaurantList({ place }) {
	const { lat, lng } = place;
	const query = useNearbyRestaurantsQuery({ lat, lng, radius: DEFAULT_RADIUS_METERS });

	return (
		<QueryBoundary query={query} skeleton={<Skeleton height={220} radius="card" />}>
			{({ pages }) => (
				<RestaurantList
					restaurants={pages[0].items.slice(0, MAX_NEARBY_RESTAURANT_COUNT)}
					place={place}
				/>
			)}
		</QueryBoundary>
	);
}

function RestaurantList({ restaurants, place }) {
	if (restaurants.length === 0) {
		return null;
	}
	return (
		<ListCard>
			{restaurants.map((restaurant) => (
				<PerkRestaurantRow
					key={restaurant.id}
					restaurant={restaurant}
					subtitle={formatSubtitle(restaurant, place)}
				/>
			))}
		</ListCard>
	);
}

function formatSubtitle(restaurant, place) {
	const { label } = getCuisine(restaurant.cuisines[0]);
	return place ? `${label} · ${formatDistance(calculateDistanceMeters(place, restaurant))}` : label;
}
