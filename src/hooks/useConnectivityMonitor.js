import { useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";

import { startConnectivityMonitor } from "../services/connectivity";
import { restartQueries } from "../services/queryClient";
import { useNetworkStore } from "../stores/useNetworkStore";
import { useAnnouncement } from "./useAnnouncement";
import { useIsOffline } from "./useIsOffline";
import { useServices } from "./useServices";

// A proxy whose upstream server is down causes `unexpected_response`.
const CONNECTION_ERROR_CODES = ["network_unreachable", "timeout", "unexpected_response"];

/** Keeps `useIsOffline` current, and refetches the active queries when the connection returns. */
export function useConnectivityMonitor() {
	const { apiClient } = useServices();
	const queryClient = useQueryClient();
	// OfflineBanner can't announce itself, because every mounted screen renders one.
	useAnnouncement(useIsOffline() ? "You're offline" : null);

	useEffect(() => {
		// A monitor starts online, but the store outlives an activity that Android recreates.
		useNetworkStore.getState().setIsOffline(false);
		const monitor = startConnectivityMonitor(apiClient, (isOffline) => {
			if (!isOffline) {
				// restartQueries invalidates asynchronously, which would enable Pay for one render.
				queryClient.invalidateQueries({ refetchType: "none" });
				restartQueries(queryClient);
			}
			useNetworkStore.getState().setIsOffline(isOffline);
		});

		function handleCacheEvent({ action }) {
			if (CONNECTION_ERROR_CODES.includes(action?.error?.code)) {
				monitor.reportFailure();
			}
		}

		function handleNetworkStateChange({ connectionState }, previousState) {
			if (connectionState === "disconnected" && previousState.connectionState !== "disconnected") {
				monitor.reportFailure();
			}
		}

		const cleanupFunctions = [
			queryClient.getQueryCache().subscribe(handleCacheEvent),
			queryClient.getMutationCache().subscribe(handleCacheEvent),
			useNetworkStore.subscribe(handleNetworkStateChange),
			monitor.stop,
		];
		return () => cleanupFunctions.forEach((cleanUp) => cleanUp());
	}, [apiClient, queryClient]);
}
