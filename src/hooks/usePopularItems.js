import { useQuery } from "@tanstack/react-query";

import { listPopularItemIds } from "../services/api/popularItems";
import { restaurantKeys } from "../services/queryKeys";
import { useServices } from "./useServices";

export function usePopularItemIdsQuery(restaurantId) {
	const { apiClient } = useServices();
	return useQuery({
		queryKey: restaurantKeys.popularItems(restaurantId),
		queryFn: () => listPopularItemIds(apiClient, restaurantId),
	});
}
