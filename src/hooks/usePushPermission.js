import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";

import { useServices } from "./useServices";

const PUSH_PERMISSION_KEY = ["pushPermission"];

/** `data` is "undetermined", "granted" or "refused". It is read again on return from Settings. */
export function usePushPermissionQuery() {
	const { pushService } = useServices();
	return useQuery({ queryKey: PUSH_PERMISSION_KEY, queryFn: () => pushService.getPermission() });
}

/** Shows the system's prompt. `usePushRegistration` registers the device if it is granted. */
export function useRequestPushPermissionMutation() {
	const { pushService } = useServices();
	const queryClient = useQueryClient();
	return useMutation({
		mutationFn: () => pushService.requestPermission(),
		onSuccess: (permission) => queryClient.setQueryData(PUSH_PERMISSION_KEY, permission),
	});
}
