import { useInfiniteQuery, useQuery } from "@tanstack/react-query";

import { getMenu, getRestaurant, listRestaurants } from "../services/api/restaurants";
import { CURSOR_PAGINATION } from "../services/queryClient";
import { useServices } from "./useServices";

export const restaurantKeys = {
	list: (filters) => ["restaurants", "list", filters],
	detail: (restaurantId) => ["restaurants", "detail", restaurantId],
	menu: (restaurantId) => [...restaurantKeys.detail(restaurantId), "menu"],
};

/** @param {{lat: number, lng: number, radius?: number, cuisine?: string}} filters */
export function useNearbyRestaurantsQuery(filters) {
	const { apiClient } = useServices();
	return useInfiniteQuery({
		...CURSOR_PAGINATION,
		queryKey: restaurantKeys.list(filters),
		queryFn: ({ pageParam }) => listRestaurants(apiClient, { ...filters, cursor: pageParam }),
	});
}

export function useRestaurantQuery(restaurantId) {
	const { apiClient } = useServices();
	return useQuery({
		queryKey: restaurantKeys.detail(restaurantId),
		queryFn: () => getRestaurant(apiClient, restaurantId),
	});
}

export function useMenuQuery(restaurantId) {
	const { apiClient } = useServices();
	return useQuery({
		queryKey: restaurantKeys.menu(restaurantId),
		queryFn: () => getMenu(apiClient, restaurantId),
	});
}
