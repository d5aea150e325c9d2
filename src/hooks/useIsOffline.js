import { useNetworkStore } from "../stores/useNetworkStore";

/** Returns true while the device has no connection or the Swingby server is unreachable. */
export function useIsOffline() {
	return useNetworkStore((state) => state.isOffline);
}
