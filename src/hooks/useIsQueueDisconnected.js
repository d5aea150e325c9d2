import { useEffect, useState } from "react";

import { useIsOffline } from "./useIsOffline";

// Longer than a switch between Wi-Fi and mobile data, or a server restart.
export const DISCONNECTION_THRESHOLD_MS = 10_000;

/** Returns true once `queueQuery` has been unable to refetch for DISCONNECTION_THRESHOLD_MS. */
export function useIsQueueDisconnected(queueQuery) {
	const isFailing = useIsOffline() || queueQuery.isRefetchError;
	const [isDisconnected, setIsDisconnected] = useState(false);

	useEffect(() => {
		if (!isFailing) {
			return undefined;
		}
		const timer = setTimeout(() => setIsDisconnected(true), DISCONNECTION_THRESHOLD_MS);
		return () => {
			clearTimeout(timer);
			setIsDisconnected(false);
		};
	}, [isFailing]);

	return isDisconnected;
}
