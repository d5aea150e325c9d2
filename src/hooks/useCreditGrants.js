import { useInfiniteQuery } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { useState } from "react";

import { grantCredit, listCreditGrants } from "../services/api/creditGrants";
import { CURSOR_PAGINATION } from "../services/queryClient";
import { companyKeys } from "../services/queryKeys";
import { useCompanyMutation } from "./useCompany";
import { useServices } from "./useServices";

export function useCreditGrantsQuery(companyId) {
	const { apiClient } = useServices();
	return useInfiniteQuery({
		...CURSOR_PAGINATION,
		queryKey: [...companyKeys.detail(companyId), "credits"],
		queryFn: ({ pageParam }) => listCreditGrants(apiClient, companyId, pageParam),
		meta: { invalidatedBy: [{ type: "company", id: companyId }] },
	});
}

/**
 * Variables: `{userIds, amountCents, message, expiresOn}`. A failed request may have taken effect,
 * so every request of one component has the same grant id.
 */
export function useGrantCreditMutation(companyId) {
	const { apiClient } = useServices();
	const [grantId] = useState(randomUUID);
	return useCompanyMutation(companyId, (fields) =>
		grantCredit(apiClient, companyId, { ...fields, id: grantId }),
	);
}
