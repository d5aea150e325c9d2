import { create } from "zustand";

/** The session token in memory. `useSessionLifecycle` restores it and cleans up after it. */
export const useSessionStore = create((set) => ({
	isRestored: false,
	/** @type {string | null} */
	token: null,

	restoreSession: (token) => set({ token, isRestored: true }),
	startSession: (token) => set({ token }),
	endSession: () => set({ token: null }),
}));

export const selectIsSignedIn = (state) => state.token !== null;
