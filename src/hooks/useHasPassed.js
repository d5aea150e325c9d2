import { focusManager } from "@tanstack/react-query";
import { useEffect, useState } from "react";

import { useClockStore } from "../stores/useClockStore";

/**
 * Returns whether the server's time has reached `instant`. Unlike `useNow`, it doesn't re-render the
 * caller at an interval.
 * @param {string} instant ISO 8601.
 */
export function useHasPassed(instant) {
	const offsetMs = useClockStore((state) => state.offsetMs);
	const [deviceTimeMs, setDeviceTimeMs] = useState(Date.now);
	const deadlineMs = Date.parse(instant) - offsetMs;
	const hasPassed = deviceTimeMs >= deadlineMs;

	// Timers don't advance while the device sleeps, so a return to the foreground restarts the timeout.
	useEffect(() => focusManager.subscribe(() => setDeviceTimeMs(Date.now())), []);

	useEffect(() => {
		if (hasPassed) {
			return undefined;
		}
		const timer = setTimeout(() => setDeviceTimeMs(deadlineMs), deadlineMs - Date.now());
		return () => clearTimeout(timer);
	}, [deadlineMs, deviceTimeMs, hasPassed]);

	return hasPassed;
}
