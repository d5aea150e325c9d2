import { ScrollView, StyleSheet, View } from "react-native";

import { useThemedStyles } from "../../hooks/useThemedStyles";
import FilterBar from "../discovery/FilterBar";
import RestaurantMap from "../map/RestaurantMap";
import Button from "../ui/Button";
import QueryBoundary from "../ui/QueryBoundary";
import Skeleton from "../ui/Skeleton";

/** @param {import("./HomeContent").HomeViewProps} props */
export default function HomeMap({ place, restaurantsQuery, filters, onFiltersChange, emptyState }) {
	const styles = useThemedStyles(createStyleSheet);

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
			<Skeleton height={280} radius="card" />
			<Skeleton height={112} radius="card" />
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
		content: {
			flex: 1,
			paddingHorizontal: spacing.page,
			paddingTop: spacing.xs,
			paddingBottom: spacing.sm,
			overflow: "hidden",
		},
		emptyState: { flexGrow: 1 },
	});
}
