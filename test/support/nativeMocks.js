// Each factory runs on first import, so a test file pays only for the modules that it uses.

jest.mock("@react-native-async-storage/async-storage", () =>
	require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);

jest.mock("@react-native-community/netinfo", () =>
	require("@react-native-community/netinfo/jest/netinfo-mock"),
);

jest.mock("expo-crypto", () => {
	const { randomUUID, webcrypto } = require("node:crypto");
	return { randomUUID, getRandomValues: (array) => webcrypto.getRandomValues(array) };
});

jest.mock("expo-font", () => ({
	isLoaded: () => true,
	loadAsync: async () => {},
	useFonts: () => [true, null],
}));

jest.mock("expo-secure-store", () => {
	const items = new Map();
	return {
		getItemAsync: async (key) => items.get(key) ?? null,
		setItemAsync: async (key, value) => items.set(key, value),
		deleteItemAsync: async (key) => items.delete(key),
	};
});

jest.mock("react-native/Libraries/Modal/Modal", () => require("./FakeModal"));

jest.mock(
	"react-native-safe-area-context",
	() => require("react-native-safe-area-context/jest/mock").default,
);

jest.mock("expo-constants", () => ({
	...jest.requireActual("expo-constants"),
	__esModule: true,
	default: { executionEnvironment: "standalone", expoConfig: require("../../app.config") },
}));
