import { create } from "zustand";

// The Date header has a resolution of one second. Smaller changes would make countdowns jitter.
const OFFSET_TOLERANCE_MS = 2_500;

export const useClockStore = create((set, get) => ({
	/** The server's time minus the phone's time. */
	offsetMs: 0,

	setServerTime(serverTimeMs) {
		const offsetMs = serverTimeMs - Date.now();
		if (Math.abs(offsetMs - get().offsetMs) > OFFSET_TOLERANCE_MS) {
			set({ offsetMs });
		}
	},
}));
