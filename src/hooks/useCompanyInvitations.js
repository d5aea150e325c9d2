import { keepPreviousData, useInfiniteQuery, useMutation } from "@tanstack/react-query";

import {
	invitePeople,
	listSentInvitations,
	previewRoster,
	resendInvitation,
	withdrawInvitation,
} from "../services/api/companyInvitations";
import { CURSOR_PAGINATION } from "../services/queryClient";
import { companyKeys } from "../services/queryKeys";
import { useCompanyMutation } from "./useCompany";
import { useServices } from "./useServices";

export function useSentInvitationsQuery(companyId, searchText) {
	const { apiClient } = useServices();
	return useInfiniteQuery({
		...CURSOR_PAGINATION,
		queryKey: [...companyKeys.detail(companyId), "invitations", searchText],
		queryFn: ({ pageParam }) =>
			listSentInvitations(apiClient, companyId, { q: searchText, cursor: pageParam }),
		placeholderData: keepPreviousData,
		meta: { invalidatedBy: [{ type: "company", id: companyId }] },
	});
}

/** Opens the file picker. Resolves with the preview and its `fileName`, or null if cancelled. */
export function usePickRosterMutation(companyId) {
	const { apiClient, fileService } = useServices();
	return useMutation({
		async mutationFn() {
			const pickedFile = await fileService.pickSpreadsheet();
			if (!pickedFile) {
				return null;
			}
			const preview = await previewRoster(apiClient, companyId, pickedFile);
			return { ...preview, fileName: pickedFile.name };
		},
	});
}

/** Variables: `{emails, mealPlanId}`. */
export function useInvitePeopleMutation(companyId) {
	const { apiClient } = useServices();
	return useCompanyMutation(companyId, (request) => invitePeople(apiClient, companyId, request));
}

/** Variables: the invitation. */
export function useResendInvitationMutation(companyId) {
	const { apiClient } = useServices();
	return useCompanyMutation(companyId, ({ id }) => resendInvitation(apiClient, companyId, id));
}

/** Variables: the invitation's id. */
export function useWithdrawInvitationMutation(companyId) {
	const { apiClient } = useServices();
	return useCompanyMutation(companyId, (invitationId) =>
		withdrawInvitation(apiClient, companyId, invitationId),
	);
}
