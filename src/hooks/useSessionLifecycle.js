import { useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";

import { useCartStore } from "../stores/useCartStore";
import { usePreferencesStore } from "../stores/usePreferencesStore";
import { useReadyAlertStore } from "../stores/useReadyAlertStore";
import { useSessionStore } from "../stores/useSessionStore";
import { dismissToast } from "../stores/useToastStore";
import { useServices } from "./useServices";

/** Restores the stored session at start, and removes the user's data however a session ends. */
export function useSessionLifecycle() {
	const { tokenStorage } = useServices();
	const queryClient = useQueryClient();

	useEffect(() => {
		restoreStoredState(tokenStorage);

		return useSessionStore.subscribe((session, previousSession) => {
			if (previousSession.token && !session.token) {
				queryClient.clear();
				useCartStore.getState().clearCart();
				dismissToast();
				tokenStorage.deleteToken();
			}
		});
	}, [queryClient, tokenStorage]);
}

async function restoreStoredState(tokenStorage) {
	const [token] = await Promise.all([
		// An entry that the keystore can no longer decrypt leads to Sign in, not to a stuck splash.
		tokenStorage.getToken().catch(() => null),
		useCartStore.persist.rehydrate(),
		usePreferencesStore.persist.rehydrate(),
		useReadyAlertStore.persist.rehydrate(),
	]);
	useSessionStore.getState().restoreSession(token);
}
