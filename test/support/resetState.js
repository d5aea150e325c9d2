import AsyncStorage from "@react-native-async-storage/async-storage";

const mockStores = new Set();

// Records every store, so that a new one is reset without being listed here.
jest.mock("zustand", () => {
	const zustand = jest.requireActual("zustand");
	return {
		...zustand,
		create(initializer) {
			const store = zustand.create(initializer);
			mockStores.add(store);
			return store;
		},
	};
});

beforeEach(async () => {
	jest.useRealTimers();
	mockStores.forEach((store) => store.setState(store.getInitialState(), true));
	await AsyncStorage.clear();
});
