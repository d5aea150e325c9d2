import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";

import { useThemedStyles } from "../../hooks/useThemedStyles";
import FilterBar from "../discovery/FilterBar";
import RestaurantMap from "../map/RestaurantMap";
import Button from "../ui/Button";
import QueryBoundary from "../ui/QueryBoundary";
import Skeleton from "../ui/Skeleton";

// The header, the filters, the selected restaurant's panel and the tab bar.
const NON_MAP_HEIGHT = 330;

/** @param {import("./HomeContent").HomeViewProps} props */
export default function HomeMap({ place, restaurantsQuery, filters, onFiltersChange, emptyState }) {
	const styles = useThemedStyles(createStyleSheet);
	const { height: windowHeight } = useWindowDimensions();

	const nextPageButton = restaurantsQuery.hasNextPage && (
		<Button
			label={
				restaurantsQuery.isFetchNextPageError ? "Couldn't load more. Try again" : "Show more places"
			}
			variant="secondary"
			size="small"
			isLoading={restaurantsQuery.isFetchingNextPage}
			onPress={() => restaurantsQuery.fetchNextPage()}
		/>
	);
	const skeleton = (
		<>
			<Skeleton height={windowHeight - NON_MAP_HEIGHT} radius="none" />
			<Skeleton width="50%" height={20} style={styles.skeletonLine} />
			<Skeleton width="70%" style={styles.skeletonLine} />
		</>
	);

	function renderPages({ pages }) {
		const restaurants = pages.flatMap((page) => page.items);
		if (restaurants.length === 0) {
			return <ScrollView contentContainerStyle={styles.emptyState}>{emptyState}</ScrollView>;
		}
		return <RestaurantMap origin={place} restaurants={restaurants} action={nextPageButton} />;
	}

	return (
		<>
			<FilterBar filters={filters} onChange={onFiltersChange} />
			<View style={styles.content}>
				<QueryBoundary query={restaurantsQuery} skeleton={skeleton}>
					{renderPages}
				</QueryBoundary>
			</View>
		</>
	);
}

function createStyleSheet({ spacing }) {
	return StyleSheet.create({
		content: { flex: 1, marginTop: spacing.xs, overflow: "hidden" },
		skeletonLine: { marginLeft: spacing.page },
		emptyState: { flexGrow: 1 },
	});
}
