import { useRestaurantFilters } from "../../hooks/useRestaurantFilters";
import { useNearbyRestaurantsQuery } from "../../hooks/useRestaurants";
import NoRestaurantsView from "../discovery/NoRestaurantsView";
import HomeFeed from "./HomeFeed";
import HomeMap from "./HomeMap";

/**
 * @typedef {object} HomeViewProps
 * @property {import("../../hooks/useSelectedPlace").SelectedPlace} place
 * @property {import("@tanstack/react-query").UseInfiniteQueryResult} restaurantsQuery
 * @property {import("../../utils/restaurantFilters").RestaurantFilters} filters
 * @property {(changes: object) => void} onFiltersChange
 * @property {import("react").ReactNode} emptyState
 */

/**
 * The restaurants near place as a feed or a map, which share their filters and their query.
 *
 * @param {object} props
 * @param {import("../../hooks/useSelectedPlace").SelectedPlace} props.place
 * @param {boolean} props.isMapVisible
 * @param {() => void} props.onChangeAddress
 */
export default function HomeContent({ place, isMapVisible, onChangeAddress }) {
	const [filters, updateFilters] = useRestaurantFilters();
	const restaurantsQuery = useNearbyRestaurantsQuery({
		lat: place.lat,
		lng: place.lng,
		...filters,
	});
	const HomeView = isMapVisible ? HomeMap : HomeFeed;

	return (
		<HomeView
			place={place}
			restaurantsQuery={restaurantsQuery}
			filters={filters}
			onFiltersChange={updateFilters}
			emptyState={
				<NoRestaurantsView
					place={place}
					filters={filters}
					onFiltersChange={updateFilters}
					onChangeAddress={onChangeAddress}
				/>
			}
		/>
	);
}
