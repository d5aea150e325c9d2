import { useEffect, useState } from "react";

import { useClockStore } from "../stores/useClockStore";

/**
 * Returns the server's time in epoch milliseconds, and re-renders the caller every `intervalMs`.
 * Call it in the smallest component that shows the time.
 */
export function useNow(intervalMs) {
	const offsetMs = useClockStore((state) => state.offsetMs);
	const [deviceTimeMs, setDeviceTimeMs] = useState(Date.now);

	useEffect(() => {
		const timer = setInterval(() => setDeviceTimeMs(Date.now()), intervalMs);
		return () => clearInterval(timer);
	}, [intervalMs]);

	return deviceTimeMs + offsetMs;
}
