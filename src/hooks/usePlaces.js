import { keepPreviousData, useMutation, useQuery, useQueryClient } from "@tanstack/react-query";

import { deletePlace, listSavedPlaces, savePlace, searchAddresses } from "../services/api/places";
import { placeKeys } from "../services/queryKeys";
import { selectIsSignedIn, useSessionStore } from "../stores/useSessionStore";
import { useServices } from "./useServices";

const MIN_SEARCH_TEXT_LENGTH = 2;

/** `data` is defined on every signed-in screen, because the root stack waits for it. */
export function useSavedPlacesQuery() {
	const { apiClient } = useServices();
	const isSignedIn = useSessionStore(selectIsSignedIn);
	return useQuery({
		queryKey: placeKeys.saved,
		queryFn: () => listSavedPlaces(apiClient),
		enabled: isSignedIn,
		meta: { invalidatedBy: [{ type: "account" }] },
	});
}

export function isAddressSearchable(searchText) {
	return searchText.trim().length >= MIN_SEARCH_TEXT_LENGTH;
}

/**
 * Keeps the previous results while the next ones load. The caller debounces `searchText`.
 * @param {string} searchText
 * @param {{lat: number, lng: number}} [origin] Results near it rank first.
 */
export function useAddressSearchQuery(searchText, origin) {
	const { apiClient } = useServices();
	const query = { q: searchText.trim(), lat: origin?.lat, lng: origin?.lng };
	const isEnabled = isAddressSearchable(searchText);
	return useQuery({
		queryKey: placeKeys.search(query),
		queryFn: () => searchAddresses(apiClient, query),
		enabled: isEnabled,
		placeholderData: isEnabled ? keepPreviousData : undefined,
	});
}

/**
 * Variables: an array of `{kind, address, lat, lng}`. The saved places are refetched only after all
 * are stored, because the first one ends places setup.
 */
export function useSavePlacesMutation() {
	const { apiClient } = useServices();
	const queryClient = useQueryClient();
	return useMutation({
		mutationFn: (places) =>
			Promise.all(
				places.map(({ kind, address, lat, lng }) =>
					savePlace(apiClient, kind, { address, lat, lng }),
				),
			),
		onSuccess: () => queryClient.invalidateQueries({ queryKey: placeKeys.saved }),
	});
}

/** Variables: the place's kind. */
export function useDeletePlaceMutation() {
	const { apiClient } = useServices();
	const queryClient = useQueryClient();
	return useMutation({
		mutationFn: (kind) => deletePlace(apiClient, kind),
		onSuccess: () => queryClient.invalidateQueries({ queryKey: placeKeys.saved }),
	});
}
