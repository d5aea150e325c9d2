import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";

import {
	inviteStaffMember,
	listStaff,
	removeStaffMember,
	withdrawStaffInvitation,
} from "../services/api/staff";
import { useServices } from "./useServices";

const staffKeys = { list: (restaurantId) => ["staff", restaurantId] };

export function useStaffQuery(restaurantId) {
	const { apiClient } = useServices();
	return useQuery({
		queryKey: staffKeys.list(restaurantId),
		queryFn: () => listStaff(apiClient, restaurantId),
		meta: { invalidatedBy: [{ type: "account" }] },
	});
}

/** Variables: `{email, isOwner}`. */
export function useInviteStaffMutation(restaurantId) {
	return useStaffMutation(restaurantId, inviteStaffMember);
}

/** Variables: the member's `userId`. */
export function useRemoveStaffMutation(restaurantId) {
	return useStaffMutation(restaurantId, removeStaffMember);
}

/** Variables: the invitation's id. */
export function useWithdrawStaffInvitationMutation(restaurantId) {
	return useStaffMutation(restaurantId, withdrawStaffInvitation);
}

function useStaffMutation(restaurantId, sendChange) {
	const { apiClient } = useServices();
	const queryClient = useQueryClient();
	return useMutation({
		mutationFn: (variables) => sendChange(apiClient, restaurantId, variables),
		onSuccess: () => queryClient.invalidateQueries({ queryKey: staffKeys.list(restaurantId) }),
	});
}
