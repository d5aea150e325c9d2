import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

import { playSuccessHaptic } from "../utils/haptics";
import { showToast } from "./useToastStore";

const MAX_STORED_KEY_COUNT = 100;

/** The order and run alerts that were shown, persisted so that a restart doesn't repeat one. */
export const useReadyAlertStore = create(
	persist(
		() => ({
			/** @type {string[]} */
			shownAlertKeys: [],
		}),
		{
			name: "swingby.readyAlerts",
			storage: createJSONStorage(() => AsyncStorage),
			// `useSessionLifecycle` hydrates the store behind the splash screen.
			skipHydration: true,
		},
	),
);

/**
 * Plays a haptic, shows any `toast` and returns true, unless an alert with `alertKey` was shown before.
 * @param {string} alertKey
 * @param {import("./useToastStore").Toast | null} toast
 */
export function showAlertOnce(alertKey, toast) {
	const { shownAlertKeys } = useReadyAlertStore.getState();
	if (shownAlertKeys.includes(alertKey)) {
		return false;
	}
	useReadyAlertStore.setState({
		shownAlertKeys: [...shownAlertKeys, alertKey].slice(-MAX_STORED_KEY_COUNT),
	});
	playSuccessHaptic();
	if (toast) {
		showToast({ ...toast, tone: "success" });
	}
	return true;
}
