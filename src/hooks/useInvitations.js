import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";

import {
	acceptInvitation,
	declineInvitation,
	listReceivedInvitations,
} from "../services/api/invitations";
import { invalidateMembership } from "./usePerks";
import { useServices } from "./useServices";

const invitationKeys = { received: ["invitations", "received"] };

export function useReceivedInvitationsQuery() {
	const { apiClient } = useServices();
	return useQuery({
		queryKey: invitationKeys.received,
		queryFn: () => listReceivedInvitations(apiClient),
		meta: { invalidatedBy: [{ type: "account" }] },
	});
}

/** Variables: the invitation. */
export function useAcceptInvitationMutation() {
	const { apiClient } = useServices();
	const queryClient = useQueryClient();
	return useMutation({
		mutationFn: ({ id }) => acceptInvitation(apiClient, id),
		// After a failure, the invitation may be withdrawn, or accepted with a lost response.
		onSettled: (_data, _error, { companyId }) => invalidateMembership(queryClient, companyId),
	});
}

/** Variables: the invitation. */
export function useDeclineInvitationMutation() {
	const { apiClient } = useServices();
	const queryClient = useQueryClient();
	return useMutation({
		mutationFn: ({ id }) => declineInvitation(apiClient, id),
		onSettled: () => queryClient.invalidateQueries({ queryKey: invitationKeys.received }),
	});
}
