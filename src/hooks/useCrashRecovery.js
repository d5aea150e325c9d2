import { useMutation, useQueryClient } from "@tanstack/react-query";

import { isPersistedKey } from "../services/persistence/persistedQueries";

/** Replaces the cached responses, because one that caused a render error would cause it again. */
export function useCrashRecoveryMutation() {
	const queryClient = useQueryClient();
	return useMutation({
		mutationFn() {
			queryClient.removeQueries({ predicate: ({ queryKey }) => !isPersistedKey(queryKey) });
			// Removing a persisted query would only restore the same data from the device.
			return queryClient.refetchQueries();
		},
	});
}
