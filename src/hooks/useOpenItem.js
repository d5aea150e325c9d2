import { useNavigation } from "@react-navigation/native";
import { useCallback } from "react";
import { Keyboard } from "react-native";

/** @returns {(menuItemId: string) => void} Stable across renders, as MenuItemRow requires. */
export function useOpenItem(restaurantId) {
	const navigation = useNavigation();
	return useCallback(
		(menuItemId) => {
			Keyboard.dismiss();
			navigation.navigate("Item", { restaurantId, menuItemId });
		},
		[navigation, restaurantId],
	);
}
