import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";

import { createCompany, getCompany, updateCompany } from "../services/api/companies";
import { accountKeys, companyKeys } from "../services/queryKeys";
import { invalidateQueriesForEvent } from "./useLiveEvents";
import { useServices } from "./useServices";

/** Fails with `not_found` once the user is no longer an admin of the company. */
export function useCompanyQuery(companyId) {
	const { apiClient } = useServices();
	return useQuery({
		queryKey: companyKeys.detail(companyId),
		queryFn: () => getCompany(apiClient, companyId),
		enabled: Boolean(companyId),
		meta: { invalidatedBy: [{ type: "company", id: companyId }] },
	});
}

/** Variables: `{name, timeZone}`. */
export function useCreateCompanyMutation() {
	const { apiClient } = useServices();
	const queryClient = useQueryClient();
	return useMutation({
		mutationFn: (fields) => createCompany(apiClient, fields),
		onSuccess(company) {
			queryClient.setQueryData(companyKeys.detail(company.id), company);
			queryClient.setQueryData(accountKeys.all, (account) => ({
				...account,
				role: "admin",
				company,
			}));
		},
	});
}

/** Variables: a CompanyUpdate. */
export function useUpdateCompanyMutation(companyId) {
	const { apiClient } = useServices();
	return useCompanyMutation(companyId, (changes) => updateCompany(apiClient, companyId, changes));
}

/** A mutation that refetches every query that subscribes to the company's event. */
export function useCompanyMutation(companyId, mutationFn) {
	const queryClient = useQueryClient();
	return useMutation({
		mutationFn,
		// The server publishes the same event, but the WebSocket may be disconnected.
		onSuccess: () => invalidateQueriesForEvent(queryClient, { type: "company", id: companyId }),
	});
}
