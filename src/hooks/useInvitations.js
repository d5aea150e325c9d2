import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";

import {
	acceptInvitation,
	declineInvitation,
	listReceivedInvitations,
} from "../services/api/invitations";
import { selectRestaurant } from "../stores/useRestaurantSelectionStore";
import { invalidateMembership } from "./usePerks";
import { useServices } from "./useServices";

const invitationKeys = { received: ["invitations", "received"] };

const SELECTORS_BY_INVITER_TYPE = {
	company: (invitations) => invitations.filter(({ companyId }) => companyId),
	restaurant: (invitations) => invitations.filter(({ restaurantId }) => restaurantId),
};

/** @param {"company" | "restaurant"} [inviterType] Without it, both types are listed. */
export function useReceivedInvitationsQuery(inviterType) {
	const { apiClient } = useServices();
	return useQuery({
		queryKey: invitationKeys.received,
		queryFn: () => listReceivedInvitations(apiClient),
		select: SELECTORS_BY_INVITER_TYPE[inviterType],
		meta: { invalidatedBy: [{ type: "account" }] },
	});
}

/** Variables: the invitation. */
export function useAcceptInvitationMutation() {
	const { apiClient } = useServices();
	const queryClient = useQueryClient();
	return useMutation({
		mutationFn: ({ id }) => acceptInvitation(apiClient, id),
		onSuccess(_data, { restaurantId }) {
			if (restaurantId) {
				selectRestaurant(restaurantId);
			}
		},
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
