import { useQuery } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { useState } from "react";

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

/**
 * Variables: `{restaurantId, bonusPercent, endsAt}`. A failed request may have taken effect, so
 * every request of one component has the same incentive id.
 */
export function useCreateIncentiveMutation(companyId) {
	const { apiClient } = useServices();
	const [incentiveId] = useState(randomUUID);
	return useCompanyMutation(companyId, (fields) =>
		createIncentive(apiClient, companyId, { ...fields, id: incentiveId }),
	);
}

/** Variables: the incentive's id. */
export function useDeleteIncentiveMutation(companyId) {
	const { apiClient } = useServices();
	return useCompanyMutation(companyId, (id) => deleteIncentive(apiClient, companyId, id));
}
