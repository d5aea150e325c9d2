import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";

import { getPerks, leaveCompany } from "../services/api/perks";
import { invalidateQueriesForEvent } from "./useLiveEvents";
import { useServices } from "./useServices";

// No event announces a new day or period.
const REFETCH_INTERVAL_MS = 60_000;

const perkKeys = { all: ["perks"] };

export function usePerksQuery() {
	const { apiClient } = useServices();
	return useQuery({
		queryKey: perkKeys.all,
		queryFn: () => getPerks(apiClient),
		refetchOnMount: "always",
		refetchInterval: REFETCH_INTERVAL_MS,
		meta: { invalidatedBy: [{ type: "company" }, { type: "perks" }] },
	});
}

/**
 * @param {string} companyId
 * @param {() => void} onSuccess Also called if the caller has unmounted.
 */
export function useLeaveCompanyMutation(companyId, onSuccess) {
	const { apiClient } = useServices();
	const queryClient = useQueryClient();
	return useMutation({
		mutationFn: () => leaveCompany(apiClient),
		async onSuccess() {
			await invalidateMembership(queryClient, companyId);
			onSuccess();
		},
	});
}

/** The server publishes the same events, but the WebSocket may be disconnected. */
export function invalidateMembership(queryClient, companyId) {
	// Otherwise Perks would open on the previous membership until its refetch ends.
	queryClient.removeQueries({ queryKey: perkKeys.all, type: "inactive" });
	const events = [{ type: "account" }, { type: "company", id: companyId }, { type: "team" }];
	return Promise.all(events.map((event) => invalidateQueriesForEvent(queryClient, event)));
}
