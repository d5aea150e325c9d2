import AsyncStorage from "@react-native-async-storage/async-storage";

import { tokenStorage } from "../../../src/services/adapters/tokenStorage";
import { SESSION_TOKEN } from "../../factories/account";

beforeEach(() => tokenStorage.setToken(SESSION_TOKEN));

test("getToken returns the token that this installation stored", async () => {
	expect(await tokenStorage.getToken()).toBe(SESSION_TOKEN);
});

test("getToken returns null after deleteToken", async () => {
	await tokenStorage.deleteToken();

	expect(await tokenStorage.getToken()).toBeNull();
});

test("getToken returns null after a reinstall, which keeps only the keychain", async () => {
	await AsyncStorage.clear();

	expect(await tokenStorage.getToken()).toBeNull();
});
