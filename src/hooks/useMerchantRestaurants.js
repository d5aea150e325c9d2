import { useQuery } from "@tanstack/react-query";

import { listMerchantRestaurants } from "../services/api/merchantRestaurants";
import { useServices } from "./useServices";

export const merchantRestaurantKeys = { all: ["merchantRestaurants"] };

/** The restaurants at which the user is staff. */
export function useMerchantRestaurantsQuery() {
	const { apiClient } = useServices();
	return useQuery({
		queryKey: merchantRestaurantKeys.all,
		queryFn: () => listMerchantRestaurants(apiClient),
		meta: { invalidatedBy: [{ type: "account" }] },
	});
}
