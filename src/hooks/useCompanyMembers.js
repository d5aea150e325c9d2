import { keepPreviousData, useInfiniteQuery, useMutation } from "@tanstack/react-query";

import {
	assignMealPlan,
	listAllCompanyMembers,
	listCompanyMembers,
	removeCompanyMember,
	updateCompanyMember,
} from "../services/api/companyMembers";
import { CURSOR_PAGINATION } from "../services/queryClient";
import { companyKeys } from "../services/queryKeys";
import { useCompanyMutation } from "./useCompany";
import { useServices } from "./useServices";

export function useCompanyMembersQuery(companyId, searchText) {
	const { apiClient } = useServices();
	return useInfiniteQuery({
		...CURSOR_PAGINATION,
		queryKey: [...companyKeys.detail(companyId), "members", searchText],
		queryFn: ({ pageParam }) =>
			listCompanyMembers(apiClient, companyId, { q: searchText, cursor: pageParam }),
		placeholderData: keepPreviousData,
		meta: { invalidatedBy: [{ type: "company", id: companyId }] },
	});
}

export function useListAllMembersMutation(companyId) {
	const { apiClient } = useServices();
	return useMutation({ mutationFn: () => listAllCompanyMembers(apiClient, companyId) });
}

/** Variables: `{userIds, mealPlanId}`. `userIds` is null for every member. */
export function useAssignMealPlanMutation(companyId) {
	const { apiClient } = useServices();
	return useCompanyMutation(companyId, (assignment) =>
		assignMealPlan(apiClient, companyId, assignment),
	);
}

/** Variables: `{userId, isAdmin}`. */
export function useSetAdminStatusMutation(companyId) {
	const { apiClient } = useServices();
	return useCompanyMutation(companyId, ({ userId, isAdmin }) =>
		updateCompanyMember(apiClient, companyId, userId, { isAdmin }),
	);
}

/** Variables: the member's user id. */
export function useRemoveCompanyMemberMutation(companyId) {
	const { apiClient } = useServices();
	return useCompanyMutation(companyId, (userId) =>
		removeCompanyMember(apiClient, companyId, userId),
	);
}
