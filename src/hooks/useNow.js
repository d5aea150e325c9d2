import { focusManager } from "@tanstack/react-query";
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
		const updateTime = () => setDeviceTimeMs(Date.now());
		const timer = setInterval(updateTime, intervalMs);
		// Timers don't advance while the device sleeps.
		const unsubscribeFromFocus = focusManager.subscribe(updateTime);
		return () => {
			clearInterval(timer);
			unsubscribeFromFocus();
		};
	}, [intervalMs]);

	return deviceTimeMs + offsetMs;
}
