import { useMutation } from "@tanstack/react-query";

import { requestSignInCode, signOut, verifySignInCode } from "../services/api/auth";
import { useSessionStore } from "../stores/useSessionStore";
import { useServices } from "./useServices";

/** Variables: the e-mail address. */
export function useRequestSignInCodeMutation() {
	const { apiClient } = useServices();
	return useMutation({ mutationFn: (email) => requestSignInCode(apiClient, email) });
}

/** Variables: `{email, code}`. Success starts the session, which replaces the root stack's routes. */
export function useSignInMutation() {
	const { apiClient, tokenStorage } = useServices();
	const startSession = useSessionStore((state) => state.startSession);
	return useMutation({
		async mutationFn(credentials) {
			const { token } = await verifySignInCode(apiClient, credentials);
			await tokenStorage.setToken(token);
			startSession(token);
		},
	});
}

/** Ends the session on this device even if the server is unreachable. */
export function useSignOutMutation() {
	const { apiClient, pushService } = useServices();
	const endSession = useSessionStore((state) => state.endSession);
	return useMutation({
		mutationFn: () => pushService.unregister().finally(() => signOut(apiClient)),
		onSettled: () => endSession(),
	});
}
