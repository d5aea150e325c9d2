import { useNetworkStore } from "../stores/useNetworkStore";

const POLL_INTERVAL_MS = 30_000;

/** Returns a `refetchInterval`, which is false while both push and the WebSocket report changes. */
export function usePollInterval() {
	return useNetworkStore(
		({ isPushRegistered, connectionState }) =>
			(!isPushRegistered || connectionState !== "connected") && POLL_INTERVAL_MS,
	);
}
