import { useEffect, useState } from "react";

import { useClockStore } from "../stores/useClockStore";

/**
 * Returns whether the server's time has reached `instant`. Unlike `useNow`, it re-renders the caller
 * only at that moment.
 * @param {string} instant ISO 8601.
 */
export function useHasPassed(instant) {
	const offsetMs = useClockStore((state) => state.offsetMs);
	const [deviceTimeMs, setDeviceTimeMs] = useState(Date.now);
	const deadlineMs = Date.parse(instant) - offsetMs;
	const hasPassed = deviceTimeMs >= deadlineMs;

	useEffect(() => {
		if (hasPassed) {
			return undefined;
		}
		const timer = setTimeout(() => setDeviceTimeMs(deadlineMs), deadlineMs - Date.now());
		return () => clearTimeout(timer);
	}, [deadlineMs, hasPassed]);

	return hasPassed;
}
