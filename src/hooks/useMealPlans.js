import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { useState } from "react";

import {
	createMealPlan,
	deleteMealPlan,
	estimateMealPlanCost,
	listMealPlans,
	updateMealPlan,
} from "../services/api/mealPlans";
import { useCompanyMutation } from "./useCompany";
import { useServices } from "./useServices";

const mealPlanKeys = {
	list: (companyId) => ["mealPlans", companyId, "list"],
	estimate: (companyId, parameters) => ["mealPlans", companyId, "estimate", parameters],
};

export function useMealPlansQuery(companyId) {
	const { apiClient } = useServices();
	return useQuery({
		queryKey: mealPlanKeys.list(companyId),
		queryFn: () => listMealPlans(apiClient, companyId),
		meta: { invalidatedBy: [{ type: "company", id: companyId }] },
	});
}

/**
 * The data includes its `parameters`, because the previous estimate stays visible during a request.
 * @param {string} companyId
 * @param {import("../services/api/mealPlans").CostEstimateQuery | null} parameters Null disables it.
 */
export function useCostEstimateQuery(companyId, parameters) {
	const { apiClient } = useServices();
	return useQuery({
		queryKey: mealPlanKeys.estimate(companyId, parameters),
		queryFn: async () => ({
			...parameters,
			...(await estimateMealPlanCost(apiClient, companyId, parameters)),
		}),
		enabled: parameters !== null,
		placeholderData: keepPreviousData,
	});
}

/**
 * Variables: the changed fields or, without `mealPlanId`, all fields of a new plan. A failed request
 * may have taken effect, so every request of one component has the same plan id.
 */
export function useSaveMealPlanMutation(companyId, mealPlanId) {
	const { apiClient } = useServices();
	const [newPlanId] = useState(randomUUID);
	return useCompanyMutation(companyId, (fields) =>
		mealPlanId
			? updateMealPlan(apiClient, companyId, mealPlanId, fields)
			: createMealPlan(apiClient, companyId, { ...fields, id: newPlanId }),
	);
}

/** Variables: the plan's id. */
export function useDeleteMealPlanMutation(companyId) {
	const { apiClient } = useServices();
	return useCompanyMutation(companyId, (id) => deleteMealPlan(apiClient, companyId, id));
}
