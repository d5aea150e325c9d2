import { useMutation, useQueryClient } from "@tanstack/react-query";

import { pauseOrders, resumeOrders } from "../services/api/merchantQueue";
import { merchantRestaurantKeys } from "../services/queryKeys";
import { useServices } from "./useServices";

/** Variables: `{minutes}`, which is null for the rest of the day. */
export function usePauseOrdersMutation(restaurantId) {
	return usePauseChangeMutation(restaurantId, pauseOrders);
}

export function useResumeOrdersMutation(restaurantId) {
	return usePauseChangeMutation(restaurantId, resumeOrders);
}

function usePauseChangeMutation(restaurantId, sendChange) {
	const { apiClient } = useServices();
	const queryClient = useQueryClient();
	return useMutation({
		mutationFn: (variables) => sendChange(apiClient, restaurantId, variables),
		onSuccess: () => queryClient.invalidateQueries({ queryKey: merchantRestaurantKeys.all }),
	});
}
