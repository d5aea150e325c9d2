import { useQuery } from "@tanstack/react-query";

import { createIncentive, deleteIncentive, listIncentives } from "../services/api/incentives";
import { useCompanyMutation } from "./useCompany";
import { useServices } from "./useServices";

export function useIncentivesQuery(companyId) {
	const { apiClient } = useServices();
	return useQuery({
		queryKey: ["incentives", companyId],
		queryFn: () => listIncentives(apiClient, companyId),
		meta: { invalidatedBy: [{ type: "company", id: companyId }] },
	});
}

/** Variables: an IncentiveCreate. */
export function useCreateIncentiveMutation(companyId) {
	const { apiClient } = useServices();
	return useCompanyMutation(companyId, (fields) => createIncentive(apiClient, companyId, fields));
}

/** Variables: the incentive's id. */
export function useDeleteIncentiveMutation(companyId) {
	const { apiClient } = useServices();
	return useCompanyMutation(companyId, (id) => deleteIncentive(apiClient, companyId, id));
}
