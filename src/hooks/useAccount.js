import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";

import { getAccount, updateAccount } from "../services/api/account";
import { accountKeys } from "../services/queryKeys";
import { selectIsSignedIn, useSessionStore } from "../stores/useSessionStore";
import { useServices } from "./useServices";

/** `data` is defined on every signed-in screen, because the root stack waits for it. */
export function useAccountQuery() {
	const { apiClient } = useServices();
	const isSignedIn = useSessionStore(selectIsSignedIn);
	return useQuery({
		queryKey: accountKeys.all,
		queryFn: () => getAccount(apiClient),
		enabled: isSignedIn,
		// Every price on screen reads this query, and events keep it current.
		refetchOnMount: false,
		meta: { invalidatedBy: [{ type: "account" }, { type: "company" }] },
	});
}

/** Variables: the changed fields, such as `{displayName}`. */
export function useUpdateAccountMutation() {
	const { apiClient } = useServices();
	const queryClient = useQueryClient();
	return useMutation({
		// Serializes the requests, because each response replaces the whole cached account.
		scope: { id: "account" },
		mutationFn: (changes) => updateAccount(apiClient, changes),
		onSuccess: (account) => queryClient.setQueryData(accountKeys.all, account),
	});
}
