import AsyncStorage from "@react-native-async-storage/async-storage";
import { experimental_createQueryPersister } from "@tanstack/query-persist-client-core";

const KEY_PREFIX = "swingby.query";
export const MAX_AGE_MS = 7 * 24 * 60 * 60 * 1000;
export const MAX_ENTRY_COUNT = 120;
// In characters. Android limits a row to 2 MB and the database, which also holds the cart, to 6 MB.
export const MAX_ENTRY_LENGTH = 600_000;
export const MAX_TOTAL_LENGTH = 1_800_000;

/**
 * Stores each query in its own AsyncStorage entry, and evicts the oldest entries beyond the limits.
 * Operations run in call order, and a failed one resolves with undefined.
 * @param {object} options
 * @param {string} options.appVersion Entries written by another version are discarded.
 * @param {(queryKey: unknown[]) => boolean} options.isEvictable
 */
export function createQueryStorage({ appVersion, isEvictable }) {
	/** @type {Map<string, {length: number, queryKey: unknown[], updatedAt: number}> | null} */
	let entryIndex = null;
	let lastOperation = Promise.resolve();

	const persister = experimental_createQueryPersister({
		storage: {
			getItem: (key) => AsyncStorage.getItem(key),
			setItem,
			removeItem,
			entries: readEntries,
		},
		prefix: KEY_PREFIX,
		buster: appVersion,
		maxAge: MAX_AGE_MS,
	});

	// The server has all of this data, so a storage failure costs only the offline copy.
	function enqueueOperation(operation) {
		lastOperation = lastOperation.then(operation).catch(() => undefined);
		return lastOperation;
	}

	async function setItem(key, value) {
		if (value.length > MAX_ENTRY_LENGTH) {
			await removeItem(key);
			return;
		}
		// Loading the index reads every entry, so it waits for the first write instead of the app's start.
		entryIndex ??= await loadEntryIndex();
		entryIndex.set(key, describeEntry(value));
		await evictEntries();
		await AsyncStorage.setItem(key, value);
	}

	function removeItem(key) {
		entryIndex?.delete(key);
		return AsyncStorage.removeItem(key);
	}

	async function loadEntryIndex() {
		await persister.persisterGc();
		const entries = await readEntries();
		return new Map(entries.map(([key, value]) => [key, describeEntry(value)]));
	}

	async function evictEntries() {
		const oldestKeys = [...entryIndex]
			.filter(([, entry]) => isEvictable(entry.queryKey))
			.sort(([, first], [, second]) => first.updatedAt - second.updatedAt)
			.map(([key]) => key);
		while (oldestKeys.length > 0 && exceedsLimits([...entryIndex.values()])) {
			await removeItem(oldestKeys.shift());
		}
	}

	return {
		/** Resolves with the query's data, or undefined if it has no valid entry. */
		readQueryData: (queryHash) => enqueueOperation(() => persister.retrieveQuery(queryHash)),

		/** @param {import("@tanstack/react-query").Query} query */
		writeQuery: ({ queryKey, queryHash, state }) =>
			enqueueOperation(() => persister.persistQuery({ queryKey, queryHash, state })),

		removeQuery: (queryHash) => enqueueOperation(() => removeItem(`${KEY_PREFIX}-${queryHash}`)),

		removeQueries: () => enqueueOperation(() => persister.removeQueries()),
	};
}

async function readEntries() {
	const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
	// One unreadable row would fail a multiGet. The persister removes an entry whose value is null.
	return Promise.all(
		keys.map(async (key) => [key, await AsyncStorage.getItem(key).catch(() => null)]),
	);
}

function describeEntry(value) {
	const { queryKey, state } = JSON.parse(value);
	return { length: value.length, queryKey, updatedAt: state.dataUpdatedAt };
}

function exceedsLimits(entries) {
	const totalLength = entries.reduce((sum, entry) => sum + entry.length, 0);
	return entries.length > MAX_ENTRY_COUNT || totalLength > MAX_TOTAL_LENGTH;
}
