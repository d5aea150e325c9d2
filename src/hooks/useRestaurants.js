import { useInfiniteQuery, useQuery } from "@tanstack/react-query";

import { getMenu, getRestaurant, listRestaurants } from "../services/api/restaurants";
import { CURSOR_PAGINATION } from "../services/queryClient";
import { restaurantKeys } from "../services/queryKeys";
import { refetchQueries } from "../utils/refetchQueries";
import {
	CLEARED_ATTRIBUTE_FILTERS,
	DEFAULT_RADIUS_METERS,
	matchesAttributeFilters,
} from "../utils/restaurantFilters";
import { useIsOffline } from "./useIsOffline";
import { useServices } from "./useServices";

// No event announces that a restaurant has opened, closed or paused.
const AVAILABILITY_REFETCH_INTERVAL_MS = 60_000;
// A restaurant carries the user's stamps and their company's incentive.
const BADGE_EVENTS = [{ type: "rewards" }, { type: "company" }];

/** @param {import("../utils/restaurantFilters").RestaurantFilters & {lat: number, lng: number, acceptsPoints?: boolean}} filters */
export function useNearbyRestaurantsQuery(filters) {
	const { apiClient } = useServices();
	const isOffline = useIsOffline();
	// Home starts with the unfiltered list at the default radius, so that list is on the device.
	const isFilteredLocally = isOffline && !filters.q && filters.radius === DEFAULT_RADIUS_METERS;
	const requestFilters = isFilteredLocally ? { ...filters, ...CLEARED_ATTRIBUTE_FILTERS } : filters;
	return useInfiniteQuery({
		...CURSOR_PAGINATION,
		queryKey: restaurantKeys.list(requestFilters),
		queryFn: ({ pageParam }) =>
			listRestaurants(apiClient, { ...requestFilters, cursor: pageParam }),
		select: isFilteredLocally ? (list) => filterPages(list, filters) : undefined,
		// Avoids a skeleton between keystrokes.
		placeholderData: filters.q ? keepPreviousMatches : undefined,
		meta: { invalidatedBy: BADGE_EVENTS },
	});
}

function filterPages(list, filters) {
	const pages = list.pages.map((page) => ({
		...page,
		items: page.items.filter((restaurant) => matchesAttributeFilters(restaurant, filters)),
	}));
	return { ...list, pages };
}

// An empty placeholder would report no matches for a search that is still loading.
function keepPreviousMatches(previousData) {
	return previousData?.pages[0].items.length > 0 ? previousData : undefined;
}

export function useRestaurantQuery(restaurantId) {
	const { apiClient } = useServices();
	return useQuery({
		queryKey: restaurantKeys.detail(restaurantId),
		queryFn: () => getRestaurant(apiClient, restaurantId),
		enabled: Boolean(restaurantId),
		refetchInterval: AVAILABILITY_REFETCH_INTERVAL_MS,
		meta: { invalidatedBy: BADGE_EVENTS },
	});
}

export function useMenuQuery(restaurantId) {
	const { apiClient } = useServices();
	return useQuery({
		queryKey: restaurantKeys.menu(restaurantId),
		queryFn: () => getMenu(apiClient, restaurantId),
	});
}

/**
 * Loads the restaurant and its menu in parallel. `data` is `{restaurant, menuItems}` once both have
 * loaded. The result has the fields that QueryBoundary and QueryRefreshControl read.
 */
export function useRestaurantWithMenuQuery(restaurantId) {
	const queries = [useRestaurantQuery(restaurantId), useMenuQuery(restaurantId)];
	const [restaurant, menuItems] = queries.map((query) => query.data);
	const failedQuery = queries.find((query) => query.isError);

	return {
		data: restaurant && menuItems && { restaurant, menuItems },
		isError: Boolean(failedQuery),
		error: failedQuery?.error,
		refetch: () => refetchQueries(queries),
	};
}
