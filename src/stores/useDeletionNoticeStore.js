import { create } from "zustand";

/** Outlives the session, so that Sign in can say what follows a data deletion request. */
export const useDeletionNoticeStore = create((set) => ({
	isVisible: false,

	showNotice: () => set({ isVisible: true }),
	dismissNotice: () => set({ isVisible: false }),
}));
