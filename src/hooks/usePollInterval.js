import { useNetworkStore } from "../stores/useNetworkStore";

const POLL_INTERVAL_MS = 30_000;

/** Returns a `refetchInterval`, which is false while both push and the WebSocket report changes. */
export function usePollInterval() {
	// A foreground push reports only "ready", so the other states depend on the WebSocket.
	return useNetworkStore(
		({ isPushRegistered, connectionState }) =>
			(!isPushRegistered || connectionState !== "connected") && POLL_INTERVAL_MS,
	);
}
