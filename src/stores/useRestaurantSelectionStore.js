import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

/** Which of the user's restaurants the merchant screens show, persisted across launches. */
export const useRestaurantSelectionStore = create(
	persist(() => ({ restaurantId: null }), {
		name: "swingby.restaurantSelection",
		storage: createJSONStorage(() => AsyncStorage),
	}),
);

export function selectRestaurant(restaurantId) {
	useRestaurantSelectionStore.setState({ restaurantId });
}
