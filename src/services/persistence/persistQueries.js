import { hashKey, replaceEqualDeep } from "@tanstack/react-query";

import { selectIsSignedIn, useSessionStore } from "../../stores/useSessionStore";
import {
	ACTIVE_ORDERS_KEY,
	getOrderIdFromKey,
	isObsoleteRunQuery,
	isPersistedKey,
} from "./persistedQueries";

// Makes restored data stale, and distinguishes it from data that has to be written.
const RESTORED_UPDATED_AT = 1;

/**
 * Restores a persisted query when it enters the cache, and stores it whenever its data changes.
 * The `persister` query option is not used, because it ignores `setQueryData`.
 * @param {import("@tanstack/react-query").QueryClient} queryClient
 * @param {ReturnType<typeof import("./queryStorage").createQueryStorage>} storage
 * @returns {() => void} Unsubscribes from the cache.
 */
export function persistQueries(queryClient, storage) {
	const queryCache = queryClient.getQueryCache();

	async function readStoredData({ queryKey, queryHash }) {
		const orderId = getOrderIdFromKey(queryKey);
		if (orderId) {
			const activeOrders = await storage.readQueryData(hashKey(ACTIVE_ORDERS_KEY));
			return activeOrders?.find((order) => order.id === orderId);
		}
		return isPersistedKey(queryKey) ? storage.readQueryData(queryHash) : undefined;
	}

	async function restoreQuery(query) {
		const data = await readStoredData(query);
		// A response or a sign-out can precede the end of the read.
		const needsData = queryCache.get(query.queryHash) === query && query.state.data === undefined;
		if (data !== undefined && needsData) {
			queryClient.setQueryData(query.queryKey, data, { updatedAt: RESTORED_UPDATED_AT });
		}
	}

	async function storeQuery(query) {
		if (getOrderIdFromKey(query.queryKey)) {
			// Merging into a list that is still being restored would drop the other stored orders.
			const listQuery = queryCache.find({ queryKey: ACTIVE_ORDERS_KEY });
			if (listQuery && listQuery.state.data === undefined) {
				await restoreQuery(listQuery);
			}
			if (selectIsSignedIn(useSessionStore.getState())) {
				updateActiveOrders(queryClient, query.state.data);
			}
		} else if (isObsoleteRunQuery(query)) {
			storage.removeQuery(query.queryHash);
		} else if (isPersistedKey(query.queryKey)) {
			storage.writeQuery(query);
		}
	}

	return queryCache.subscribe(({ type, action, query }) => {
		// A mutation can finish, and write to the cache, after its session has ended.
		if (!selectIsSignedIn(useSessionStore.getState())) {
			return;
		}
		if (type === "added") {
			restoreQuery(query);
		} else if (action?.type === "success" && query.state.dataUpdatedAt !== RESTORED_UPDATED_AT) {
			storeQuery(query);
		}
	});
}

// The connection can be lost between an order's response and the refetch of the list.
function updateActiveOrders(queryClient, order) {
	const orders = queryClient.getQueryData(ACTIVE_ORDERS_KEY) ?? [];
	const mergedOrders = orders.some(({ id }) => id === order.id)
		? orders.map((listedOrder) => (listedOrder.id === order.id ? order : listedOrder))
		: [order, ...orders];
	const activeOrders = mergedOrders.filter(({ isActive }) => isActive);
	// Writing equal data would restart the list's polling interval.
	if (replaceEqualDeep(orders, activeOrders) !== orders) {
		queryClient.setQueryData(ACTIVE_ORDERS_KEY, activeOrders);
	}
}
