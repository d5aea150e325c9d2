import { create } from "zustand";

/** The state of the channels through which the server reaches this device. */
export const useNetworkStore = create((set) => ({
	/** @type {"connecting" | "connected" | "disconnected"} The live-events WebSocket. */
	connectionState: "connecting",
	isPushRegistered: false,

	setConnectionState: (connectionState) => set({ connectionState }),
	setIsPushRegistered: (isPushRegistered) => set({ isPushRegistered }),
}));
