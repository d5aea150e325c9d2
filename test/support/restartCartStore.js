import AsyncStorage from "@react-native-async-storage/async-storage";

import { useCartStore } from "../../src/stores/useCartStore";

/** Discards the cart in memory and restores the stored one, like a cold start. */
export async function restartCartStore() {
	const { name: storageKey } = useCartStore.persist.getOptions();
	const storedCart = await AsyncStorage.getItem(storageKey);
	// setState also overwrites the stored cart.
	useCartStore.setState(useCartStore.getInitialState(), true);
	await AsyncStorage.setItem(storageKey, storedCart);
	await useCartStore.persist.rehydrate();
}
