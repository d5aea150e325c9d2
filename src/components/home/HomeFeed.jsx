import { useScrollToTop } from "@react-navigation/native";
import { useRef } from "react";
import { StyleSheet, View } from "react-native";

import { getCuisine } from "../../constants/cuisines";
import { useReceivedInvitationsQuery } from "../../hooks/useInvitations";
import { useActiveOrdersQuery } from "../../hooks/useOrders";
import { useActiveRunsQuery } from "../../hooks/useRuns";
import { useThemedStyles } from "../../hooks/useThemedStyles";
import { refetchQueries } from "../../utils/refetchQueries";
import { getOriginName } from "../../utils/restaurantFilters";
import CuisineFilter from "../discovery/CuisineFilter";
import FilterBar from "../discovery/FilterBar";
import RestaurantCard from "../discovery/RestaurantCard";
import RestaurantListSkeleton from "../discovery/RestaurantListSkeleton";
import InvitationList from "../invitations/InvitationList";
import ActiveOrderCard from "../order/ActiveOrderCard";
import ReorderStrip from "../order/ReorderStrip";
import PagedList from "../ui/PagedList";
import QueryRefreshControl from "../ui/QueryRefreshControl";
import SectionHeader from "../ui/SectionHeader";
import ActiveRunCard from "./ActiveRunCard";

/**
 * The scrolling content of Home. Its sections are in the list's header, which mounts before the
 * restaurants have loaded, so all requests run in parallel.
 *
 * @param {import("./HomeContent").HomeViewProps} props
 */
export default function HomeFeed({
	place,
	restaurantsQuery,
	filters,
	onFiltersChange,
	emptyState,
}) {
	const styles = useThemedStyles(createStyleSheet);
	const listRef = useRef(null);
	const activeOrdersQuery = useActiveOrdersQuery();
	const activeRunsQuery = useActiveRunsQuery();
	const invitationsQuery = useReceivedInvitationsQuery();
	const runs = activeRunsQuery.data ?? [];
	// A run's card stands for the user's order in it.
	const orders = activeOrdersQuery.data?.filter(
		({ runId }) => !runs.some(({ id }) => id === runId),
	);
	const { cuisine } = filters;
	const titlePrefix = cuisine ? `${getCuisine(cuisine).label} near` : "Near";
	useScrollToTop(listRef);

	function refetchFeed() {
		return refetchQueries([restaurantsQuery, activeOrdersQuery, activeRunsQuery, invitationsQuery]);
	}

	return (
		<PagedList
			ref={listRef}
			testID="home-feed"
			query={restaurantsQuery}
			renderItem={({ item }) => <RestaurantCard restaurant={item} />}
			refreshControl={<QueryRefreshControl query={{ refetch: refetchFeed }} />}
			ListHeaderComponent={
				<View style={styles.sections}>
					<CuisineFilter
						cuisineId={cuisine}
						onChange={(value) => onFiltersChange({ cuisine: value })}
					/>
					{runs.map((run) => (
						<ActiveRunCard key={run.id} run={run} />
					))}
					{orders?.map((order) => (
						<ActiveOrderCard key={order.id} order={order} />
					))}
					<InvitationList invitations={invitationsQuery.data} />
					{!cuisine && <ReorderStrip />}
					<View>
						<SectionHeader title={`${titlePrefix} ${getOriginName(place)}`} />
						<FilterBar
							filters={filters}
							onChange={onFiltersChange}
							hasCuisineChip={false}
							style={styles.filterBar}
						/>
					</View>
				</View>
			}
			skeleton={<RestaurantListSkeleton />}
			emptyState={emptyState}
		/>
	);
}

function createStyleSheet({ spacing }) {
	return StyleSheet.create({
		// The chips' touch targets already leave space above and below.
		sections: { gap: spacing.md, marginVertical: -spacing.xs },
		filterBar: { marginTop: spacing.xs, marginHorizontal: -spacing.page },
	});
}
