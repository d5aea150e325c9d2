import { useNavigation, useScrollToTop } from "@react-navigation/native";
import { useCallback, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";

import { getCuisine } from "../../constants/cuisines";
import { useNearbyRestaurantsQuery } from "../../hooks/useRestaurants";
import { useThemedStyles } from "../../hooks/useThemedStyles";
import CuisineFilter from "../discovery/CuisineFilter";
import NoRestaurantsView from "../discovery/NoRestaurantsView";
import RadiusChip from "../discovery/RadiusChip";
import RestaurantCard from "../discovery/RestaurantCard";
import RestaurantListSkeleton from "../discovery/RestaurantListSkeleton";
import { DEFAULT_RADIUS_METERS } from "../discovery/searchRadius";
import PagedList from "../ui/PagedList";
import SectionHeader from "../ui/SectionHeader";

/**
 * The scrolling content of Home: its sections, then the restaurants near place.
 *
 * @param {object} props
 * @param {import("../../services/api/schema").SavedPlaceResponse} props.place
 * @param {() => void} props.onChangeAddress
 */
export default function HomeFeed({ place, onChangeAddress }) {
	const styles = useThemedStyles(createStyleSheet);
	const navigation = useNavigation();
	const listRef = useRef(null);
	const [cuisineId, setCuisineId] = useState();
	const [radiusMeters, setRadiusMeters] = useState(DEFAULT_RADIUS_METERS);
	const restaurantsQuery = useNearbyRestaurantsQuery({
		lat: place.lat,
		lng: place.lng,
		radius: radiusMeters,
		cuisine: cuisineId,
	});
	useScrollToTop(listRef);

	const openRestaurant = useCallback(
		(restaurantId) => navigation.navigate("Restaurant", { restaurantId }),
		[navigation],
	);

	return (
		<PagedList
			ref={listRef}
			testID="home-feed"
			query={restaurantsQuery}
			renderItem={({ item }) => <RestaurantCard restaurant={item} onPress={openRestaurant} />}
			ListHeaderComponent={
				<View style={styles.sections}>
					<CuisineFilter cuisineId={cuisineId} onChange={setCuisineId} />
					<SectionHeader
						title={cuisineId ? getCuisine(cuisineId).label : `Near ${place.kind}`}
						action={<RadiusChip radiusMeters={radiusMeters} onChange={setRadiusMeters} />}
					/>
				</View>
			}
			skeleton={<RestaurantListSkeleton />}
			emptyState={
				<NoRestaurantsView
					placeKind={place.kind}
					radiusMeters={radiusMeters}
					cuisineId={cuisineId}
					onRadiusChange={setRadiusMeters}
					onClearCuisine={() => setCuisineId(undefined)}
					onChangeAddress={onChangeAddress}
				/>
			}
		/>
	);
}

function createStyleSheet({ spacing }) {
	return StyleSheet.create({
		// The chips' touch targets already leave space above and below.
		sections: { gap: spacing.xs, marginVertical: -spacing.xs },
	});
}
