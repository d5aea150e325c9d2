import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

const MAX_STORED_ORDER_COUNT = 100;

/** The orders whose ready alert was shown, persisted so that a restart doesn't repeat one. */
export const useReadyAlertStore = create(
	persist(
		(set, get) => ({
			/** @type {string[]} */
			alertedOrderIds: [],

			addAlertedOrder: (orderId) =>
				set({
					alertedOrderIds: [...get().alertedOrderIds, orderId].slice(-MAX_STORED_ORDER_COUNT),
				}),
		}),
		{
			name: "swingby.readyAlerts",
			storage: createJSONStorage(() => AsyncStorage),
			// `useSessionLifecycle` hydrates the store behind the splash screen.
			skipHydration: true,
		},
	),
);
