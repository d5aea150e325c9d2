import { useQuery } from "@tanstack/react-query";

import { getRewards } from "../services/api/rewards";
import { useServices } from "./useServices";

export function useRewardsQuery() {
	const { apiClient } = useServices();
	return useQuery({
		queryKey: ["rewards"],
		queryFn: () => getRewards(apiClient),
		// Without the WebSocket, polling can report a collection that no event has announced.
		refetchOnMount: "always",
		meta: { invalidatedBy: [{ type: "rewards" }] },
	});
}
