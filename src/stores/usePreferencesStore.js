import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

/** Device-level preferences, persisted across launches. */
export const usePreferencesStore = create(
	persist(
		(set) => ({
			/** @type {"system" | "light" | "dark"} */
			themePreference: "system",
			setThemePreference: (themePreference) => set({ themePreference }),

			/** @type {"home" | "work"} The saved place around which restaurants are listed. */
			selectedPlaceKind: "work",
			setSelectedPlaceKind: (selectedPlaceKind) =>
				set({ selectedPlaceKind, isCurrentLocationSelected: false }),

			/** If true, the device's position takes precedence over `selectedPlaceKind`. */
			isCurrentLocationSelected: false,
			setIsCurrentLocationSelected: (isCurrentLocationSelected) =>
				set({ isCurrentLocationSelected }),
		}),
		{ name: "swingby.preferences", storage: createJSONStorage(() => AsyncStorage) },
	),
);
