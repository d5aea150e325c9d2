import { StyleSheet, View } from "react-native";

import { useRestaurantFilters } from "../../hooks/useRestaurantFilters";
import { useNearbyRestaurantsQuery } from "../../hooks/useRestaurants";
import { useThemedStyles } from "../../hooks/useThemedStyles";
import { getOriginName, hasAttributeFilter } from "../../utils/restaurantFilters";
import CuisineGrid from "../discovery/CuisineGrid";
import FilterBar from "../discovery/FilterBar";
import NoRestaurantsView from "../discovery/NoRestaurantsView";
import RestaurantRow from "../discovery/RestaurantRow";
import Card from "../ui/Card";
import PagedList from "../ui/PagedList";
import SectionHeader from "../ui/SectionHeader";
import MatchingItemRow from "./MatchingItemRow";
import SearchResultsSkeleton from "./SearchResultsSkeleton";

/**
 * The filters and their results. Without text or a filter, it suggests cuisines and lists the
 * nearest restaurants.
 *
 * @param {object} props
 * @param {import("../../hooks/useSelectedPlace").SelectedPlace} props.place
 * @param {string} props.searchText Trimmed and debounced.
 * @param {() => void} props.onClearText
 * @param {() => void} props.onChangeAddress
 */
export default function SearchResults({ place, searchText, onClearText, onChangeAddress }) {
	const styles = useThemedStyles(createStyleSheet);
	const [chipFilters, updateFilters] = useRestaurantFilters();
	const filters = { ...chipFilters, q: searchText || undefined };
	const restaurantsQuery = useNearbyRestaurantsQuery({
		lat: place.lat,
		lng: place.lng,
		...filters,
	});
	const isFiltered = Boolean(searchText) || hasAttributeFilter(filters);

	const suggestions = (
		<View style={styles.suggestions}>
			<SectionHeader title="Browse by cuisine" />
			<CuisineGrid maxRowCount={2} onSelect={(cuisine) => updateFilters({ cuisine })} />
			<SectionHeader title={`Closest to ${getOriginName(place)}`} />
		</View>
	);

	return (
		<>
			<FilterBar filters={filters} onChange={updateFilters} />
			<PagedList
				// The key resets the scroll position for each search.
				key={JSON.stringify(filters)}
				query={restaurantsQuery}
				keyboardDismissMode="on-drag"
				renderItem={renderResult}
				ListHeaderComponent={isFiltered ? null : suggestions}
				skeleton={<SearchResultsSkeleton />}
				emptyState={
					<NoRestaurantsView
						place={place}
						filters={filters}
						onFiltersChange={updateFilters}
						onClearText={onClearText}
						onChangeAddress={onChangeAddress}
					/>
				}
			/>
		</>
	);
}

function renderResult({ item: restaurant }) {
	const { id, matchingItem } = restaurant;

	return (
		<Card testID="search-result" isPadded={false}>
			<RestaurantRow restaurant={restaurant} />
			{matchingItem && <MatchingItemRow restaurantId={id} menuItem={matchingItem} />}
		</Card>
	);
}

function createStyleSheet({ spacing }) {
	return StyleSheet.create({
		suggestions: { gap: spacing.md },
	});
}
