import AsyncStorage from "@react-native-async-storage/async-storage";

import {
	createQueryStorage,
	MAX_AGE_MS,
	MAX_ENTRY_COUNT,
	MAX_ENTRY_LENGTH,
	MAX_TOTAL_LENGTH,
} from "../../../src/services/persistence/queryStorage";

function createStorage(appVersion = "1.0.0") {
	return createQueryStorage({ appVersion, isEvictable: ([name]) => name !== "account" });
}

function writeEntry(storage, name, { data = "data", ageMs = 0 } = {}) {
	const state = { data, dataUpdatedAt: Date.now() - ageMs };
	return storage.writeQuery({ queryKey: [name], queryHash: name, state });
}

async function writeEntries(storage, entryCount, data) {
	for (let index = 0; index < entryCount; index += 1) {
		await writeEntry(storage, `menu-${index}`, { data });
	}
}

test("reads an entry that an earlier instance wrote", async () => {
	await writeEntry(createStorage(), "menu");

	expect(await createStorage().readQueryData("menu")).toBe("data");
});

test("discards an entry written by another app version", async () => {
	await writeEntry(createStorage("0.9.0"), "menu");

	expect(await createStorage().readQueryData("menu")).toBeUndefined();
});

test("the first write removes expired entries", async () => {
	await writeEntry(createStorage(), "menu", { ageMs: MAX_AGE_MS + 1 });

	await writeEntry(createStorage(), "account");

	expect(await AsyncStorage.getAllKeys()).toEqual(["swingby.query-account"]);
});

test("evicts the oldest evictable entry beyond MAX_ENTRY_COUNT", async () => {
	await writeEntry(createStorage(), "account", { ageMs: 2_000 });
	await writeEntry(createStorage(), "oldest-menu", { ageMs: 1_000 });

	await writeEntries(createStorage(), MAX_ENTRY_COUNT - 1);

	const keys = await AsyncStorage.getAllKeys();
	expect(keys).toHaveLength(MAX_ENTRY_COUNT);
	expect(keys).not.toContain("swingby.query-oldest-menu");
});

test("evicts entries beyond MAX_TOTAL_LENGTH", async () => {
	await writeEntries(createStorage(), 4, "x".repeat(MAX_TOTAL_LENGTH / 4));

	expect(await AsyncStorage.getAllKeys()).toHaveLength(3);
});

test("data beyond MAX_ENTRY_LENGTH removes the query's earlier entry", async () => {
	const storage = createStorage();
	await writeEntry(storage, "menu");

	await writeEntry(storage, "menu", { data: "x".repeat(MAX_ENTRY_LENGTH) });

	expect(await storage.readQueryData("menu")).toBeUndefined();
});

test("a malformed entry reads as missing", async () => {
	await AsyncStorage.setItem("swingby.query-menu", "{");

	expect(await createStorage().readQueryData("menu")).toBeUndefined();
});

test("an unreadable entry doesn't prevent a write", async () => {
	await writeEntry(createStorage(), "menu");
	AsyncStorage.getItem.mockRejectedValueOnce(new Error("row too big"));

	await writeEntry(createStorage(), "account");

	expect(await AsyncStorage.getAllKeys()).toEqual(["swingby.query-account"]);
});

test("a failed write doesn't prevent the next one", async () => {
	AsyncStorage.setItem.mockRejectedValueOnce(new Error("disk full"));

	await writeEntries(createStorage(), 2);

	expect(await AsyncStorage.getAllKeys()).toEqual(["swingby.query-menu-1"]);
});

test("removeQueries also removes a pending write, and keeps other keys", async () => {
	const storage = createStorage();
	await AsyncStorage.setItem("swingby.preferences", "{}");

	await Promise.all([writeEntry(storage, "account"), storage.removeQueries()]);

	expect(await AsyncStorage.getAllKeys()).toEqual(["swingby.preferences"]);
});
