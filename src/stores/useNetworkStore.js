import { create } from "zustand";

/** The state of the channels between this device and the server. */
export const useNetworkStore = create((set) => ({
	isOffline: false,
	/** @type {"connecting" | "connected" | "disconnected"} The live-events WebSocket. */
	connectionState: "connecting",
	isPushRegistered: false,

	setIsOffline: (isOffline) => set({ isOffline }),
	setConnectionState: (connectionState) => set({ connectionState }),
	setIsPushRegistered: (isPushRegistered) => set({ isPushRegistered }),
}));
