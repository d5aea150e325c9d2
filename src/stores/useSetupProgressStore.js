import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

/** The restaurant wizard's step and form values, persisted so that it can be resumed. */
export const useSetupProgressStore = create(
	persist(() => ({ progress: null }), {
		name: "swingby.setupProgress",
		storage: createJSONStorage(() => AsyncStorage),
	}),
);

/** @param {{userId: string, restaurantId?: string, stepIndex: number, values: object} | null} progress */
export function setSetupProgress(progress) {
	useSetupProgressStore.setState({ progress });
}

/** Returns null if the stored progress belongs to another user or restaurant. */
export function findSetupProgress(userId, restaurantId) {
	const { progress } = useSetupProgressStore.getState();
	return progress?.userId === userId && progress.restaurantId === restaurantId ? progress : null;
}
