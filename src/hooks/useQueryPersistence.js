import { useQueryClient } from "@tanstack/react-query";
import Constants from "expo-constants";
import { useEffect } from "react";

import { isRestaurantKey } from "../services/persistence/persistedQueries";
import { persistQueries } from "../services/persistence/persistQueries";
import { createQueryStorage } from "../services/persistence/queryStorage";
import { useSessionStore } from "../stores/useSessionStore";

/** Keeps the offline copy of the current session's queries, and removes that of any other session. */
export function useQueryPersistence() {
	const queryClient = useQueryClient();

	useEffect(() => {
		const storage = createQueryStorage({
			appVersion: Constants.expoConfig.version,
			isEvictable: isRestaurantKey,
		});
		const unsubscribeFromCache = persistQueries(queryClient, storage);
		const unsubscribeFromSession = useSessionStore.subscribe((session, previousSession) => {
			// The removal is repeated at sign-in, in case the one at sign-out failed.
			const wasSignedOut = previousSession.isRestored && !previousSession.token;
			if (!session.token || wasSignedOut) {
				storage.removeQueries();
			}
		});

		return () => {
			unsubscribeFromCache();
			unsubscribeFromSession();
		};
	}, [queryClient]);
}
