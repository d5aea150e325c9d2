import { useMutation, useQueryClient } from "@tanstack/react-query";

import { setFavorite } from "../services/api/favorites";
import { restaurantKeys } from "../services/queryKeys";
import { showErrorToast } from "../services/showErrorToast";
import { useServices } from "./useServices";

// Keys match partially, so empty filters match every list.
const LIST_QUERY_FILTERS = { queryKey: restaurantKeys.list({}) };

/** Variables: the new `isFavorite`. Updates the cached lists and detail optimistically. */
export function useSetFavoriteMutation(restaurantId) {
	const { apiClient } = useServices();
	const queryClient = useQueryClient();
	const detailQueryFilters = { queryKey: restaurantKeys.detail(restaurantId), exact: true };
	const allQueryFilters = [LIST_QUERY_FILTERS, detailQueryFilters];

	function updateCache(isFavorite) {
		const updateRestaurant = (restaurant) =>
			restaurant?.id === restaurantId ? { ...restaurant, isFavorite } : restaurant;
		const updatePage = (page) => ({ ...page, items: page.items.map(updateRestaurant) });
		queryClient.setQueriesData(detailQueryFilters, updateRestaurant);
		queryClient.setQueriesData(
			LIST_QUERY_FILTERS,
			(list) => list && { ...list, pages: list.pages.map(updatePage) },
		);
	}

	return useMutation({
		// Detaches a pending mutation when a mounted button receives another restaurant.
		mutationKey: ["favorite", restaurantId],
		mutationFn: (isFavorite) => setFavorite(apiClient, restaurantId, isFavorite),
		async onMutate(isFavorite) {
			// A refetch in flight would overwrite the optimistic value.
			await Promise.all(allQueryFilters.map((filters) => queryClient.cancelQueries(filters)));
			updateCache(isFavorite);
		},
		onError(error, isFavorite) {
			updateCache(!isFavorite);
			showErrorToast("Couldn't update your favourites", error);
		},
		onSettled() {
			allQueryFilters.forEach((filters) => queryClient.invalidateQueries(filters));
		},
	});
}
