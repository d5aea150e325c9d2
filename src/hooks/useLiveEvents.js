import { focusManager, useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";

import { subscribeToLiveEvents } from "../services/liveEvents";
import { restartQueries } from "../services/queryClient";
import { useNetworkStore } from "../stores/useNetworkStore";
import { useSessionStore } from "../stores/useSessionStore";
import { useIsOffline } from "./useIsOffline";
import { useServices } from "./useServices";

/**
 * Keeps the WebSocket open while signed in and online. A query subscribes to events in its options:
 * `meta: { invalidatedBy: [{ type: "order", id: orderId }] }`. Without `id`, any id matches.
 */
export function useLiveEvents() {
	const { apiClient, createWebSocket } = useServices();
	const queryClient = useQueryClient();
	const token = useSessionStore((state) => state.token);
	const isOffline = useIsOffline();
	const setConnectionState = useNetworkStore((state) => state.setConnectionState);

	useEffect(() => {
		if (!token || isOffline) {
			return undefined;
		}

		function openConnection() {
			return subscribeToLiveEvents({
				url: `${apiClient.baseUrl.replace(/^http/, "ws")}/events`,
				token,
				createWebSocket,
				onConnect() {
					setConnectionState("connected");
					// The server doesn't replay the events from before this connection.
					refreshSubscribedQueries(queryClient);
				},
				onDisconnect: () => setConnectionState("disconnected"),
				onEvent: (event) => invalidateQueriesForEvent(queryClient, event),
			});
		}

		let closeConnection = openConnection();
		// The system can drop a background app's socket without a close event.
		const unsubscribeFromFocus = focusManager.subscribe((isFocused) => {
			if (isFocused) {
				closeConnection();
				closeConnection = openConnection();
			}
		});

		return () => {
			unsubscribeFromFocus();
			closeConnection();
			setConnectionState("connecting");
		};
	}, [apiClient, createWebSocket, isOffline, queryClient, setConnectionState, token]);
}

/** Active queries are refetched without invalidation, which would disable Pay during the request. */
function refreshSubscribedQueries(queryClient) {
	const predicate = ({ meta }) => Boolean(meta?.invalidatedBy);
	queryClient.invalidateQueries({ predicate, type: "inactive", refetchType: "none" });
	queryClient.refetchQueries({ predicate, type: "active" });
}

/**
 * Invalidates the queries whose `meta.invalidatedBy` matches `event`.
 * @param {import("@tanstack/react-query").QueryClient} queryClient
 * @param {import("../services/liveEvents").LiveEvent} event
 */
export function invalidateQueriesForEvent(queryClient, event) {
	const matchesEvent = ({ type, id }) => type === event.type && (!id || id === event.id);
	const filters = { predicate: (query) => query.meta?.invalidatedBy?.some(matchesEvent) ?? false };
	return restartQueries(queryClient, filters);
}
