import { create } from "zustand";

/**
 * The orders that have left the queue and must not be made. Each stays until staff dismiss its
 * notice, because a missed notice means food that nobody pays for.
 */
export const useRemovedOrderStore = create(() => ({
	/** @type {import("../utils/queueRemovals").RemovedOrder[]} Oldest first. */
	removedOrders: [],
}));

export function addRemovedOrders(orders) {
	useRemovedOrderStore.setState(({ removedOrders }) => ({
		removedOrders: [...removedOrders, ...orders],
	}));
}

export function dismissRemovedOrders(orders) {
	useRemovedOrderStore.setState(({ removedOrders }) => ({
		removedOrders: removedOrders.filter((order) => !orders.includes(order)),
	}));
}

export function clearRemovedOrders() {
	useRemovedOrderStore.setState({ removedOrders: [] });
}
