import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";

import {
	createRestaurant,
	deleteDraftRestaurant,
	deleteRestaurantPhoto,
	listMerchantRestaurants,
	submitRestaurant,
	updateRestaurant,
	uploadRestaurantPhoto,
} from "../services/api/merchantRestaurants";
import { removeStaffMember } from "../services/api/staff";
import { accountKeys, merchantRestaurantKeys, restaurantKeys } from "../services/queryKeys";
import { useRestaurantSelectionStore } from "../stores/useRestaurantSelectionStore";
import { upsertById } from "../utils/upsertById";
import { useServices } from "./useServices";

// No event is sent when a restaurant opens or closes.
const REFETCH_INTERVAL_MS = 60_000;

/** The restaurants where the user is staff, oldest first. `options` go to useQuery. */
export function useMerchantRestaurantsQuery(options) {
	const { apiClient } = useServices();
	return useQuery({
		queryKey: merchantRestaurantKeys.all,
		queryFn: () => listMerchantRestaurants(apiClient),
		refetchInterval: REFETCH_INTERVAL_MS,
		meta: { invalidatedBy: [{ type: "account" }] },
		...options,
	});
}

/** The restaurant that the merchant screens show. `data` is null if the user is staff at none. */
export function useCurrentRestaurantQuery() {
	const selectedId = useRestaurantSelectionStore((state) => state.restaurantId);
	return useMerchantRestaurantsQuery({
		select: (restaurants) =>
			restaurants.find(({ id }) => id === selectedId) ?? restaurants[0] ?? null,
	});
}

/** The restaurants that the user owns, except `restaurantId`. */
export function useOtherOwnedRestaurants(restaurantId) {
	const { data: restaurants = [] } = useMerchantRestaurantsQuery();
	return restaurants.filter(({ id, isOwner }) => isOwner && id !== restaurantId);
}

/** Doesn't select the draft, which would silence the alarm of the user's current restaurant. */
export function useCreateDraftRestaurantMutation() {
	const queryClient = useQueryClient();
	return useRestaurantMutation(async (apiClient, fields) => {
		const restaurant = await createRestaurant(apiClient, { ...fields, isDraft: true });
		// The user's role is now "staff".
		await queryClient.invalidateQueries({ queryKey: accountKeys.all });
		return restaurant;
	});
}

/** Its variables are the fields to change. */
export function useUpdateRestaurantMutation(restaurantId) {
	return useRestaurantMutation((apiClient, changes) =>
		updateRestaurant(apiClient, restaurantId, changes),
	);
}

export function useSubmitRestaurantMutation(restaurantId) {
	return useRestaurantMutation((apiClient) => submitRestaurant(apiClient, restaurantId));
}

export function useUploadRestaurantPhotoMutation(restaurantId) {
	return useRestaurantMutation((apiClient, upload) =>
		uploadRestaurantPhoto(apiClient, restaurantId, upload),
	);
}

export function useDeleteRestaurantPhotoMutation(restaurantId) {
	const { apiClient } = useServices();
	const queryClient = useQueryClient();
	return useMutation({
		mutationFn: () => deleteRestaurantPhoto(apiClient, restaurantId),
		onSuccess() {
			queryClient.invalidateQueries({ queryKey: restaurantKeys.detail(restaurantId) });
			return queryClient.invalidateQueries({ queryKey: merchantRestaurantKeys.all });
		},
	});
}

/** Its variable is the signed-in user's id. */
export function useLeaveRestaurantMutation(restaurantId) {
	return useRestaurantRemovalMutation((apiClient, userId) =>
		removeStaffMember(apiClient, restaurantId, userId),
	);
}

export function useDeleteDraftRestaurantMutation(restaurantId) {
	return useRestaurantRemovalMutation((apiClient) =>
		deleteDraftRestaurant(apiClient, restaurantId),
	);
}

/** Also refetches the account, whose role changes when its last restaurant is removed. */
function useRestaurantRemovalMutation(sendRequest) {
	const { apiClient } = useServices();
	const queryClient = useQueryClient();
	return useMutation({
		mutationFn: (variables) => sendRequest(apiClient, variables),
		onSuccess: () =>
			Promise.all([
				queryClient.invalidateQueries({ queryKey: accountKeys.all }),
				queryClient.invalidateQueries({ queryKey: merchantRestaurantKeys.all }),
			]),
	});
}

/** Writes the restaurant that `sendRequest` returns into the cached list. */
function useRestaurantMutation(sendRequest) {
	const { apiClient } = useServices();
	const queryClient = useQueryClient();
	return useMutation({
		mutationFn: (variables) => sendRequest(apiClient, variables),
		onSuccess(savedRestaurant) {
			queryClient.invalidateQueries({ queryKey: restaurantKeys.detail(savedRestaurant.id) });
			queryClient.setQueryData(merchantRestaurantKeys.all, (restaurants = []) =>
				upsertById(restaurants, savedRestaurant),
			);
		},
	});
}
