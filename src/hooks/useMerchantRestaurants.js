import { useQuery } from "@tanstack/react-query";

import { listMerchantRestaurants } from "../services/api/merchantRestaurants";
import { useServices } from "./useServices";

// No event is sent when a restaurant opens or closes.
const REFETCH_INTERVAL_MS = 60_000;

export const merchantRestaurantKeys = { all: ["merchantRestaurants"] };

/** The restaurant that the merchant screens show. `data` is null if the user is staff at none. */
export function useCurrentRestaurantQuery() {
	const { apiClient } = useServices();
	return useQuery({
		queryKey: merchantRestaurantKeys.all,
		queryFn: () => listMerchantRestaurants(apiClient),
		select: (restaurants) => restaurants[0] ?? null,
		refetchInterval: REFETCH_INTERVAL_MS,
		meta: { invalidatedBy: [{ type: "account" }] },
	});
}
