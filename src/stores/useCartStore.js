import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomUUID } from "expo-crypto";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

import { getLineIdentity, subtractLines } from "../utils/cartLines";
import { generatePickupCode } from "../utils/generatePickupCode";

export const MAX_LINE_QUANTITY = 20;

/**
 * @typedef {object} CartLine
 * @property {string} key Assigned by the store.
 * @property {string} menuItemId
 * @property {string} name
 * @property {import("../services/api/schema").Photo | null} photo
 * @property {string | null} illustration
 * @property {string[]} chosenOptions Option ids.
 * @property {string[]} optionNames
 * @property {string} note
 * @property {number} quantity
 * @property {number} unitPriceCents For display only; the server prices the order.
 */

/**
 * The fields of a run that the ordering screens show, stored so that they also work offline.
 * @typedef {Pick<import("../services/api/schema").RunSummary,
 *   "id" | "restaurantId" | "runnerName" | "isRunner" | "cutoffAt" | "dropOffNote">} CartRun
 */

const EMPTY_CART = {
	/** @type {{id: string, name: string} | null} */
	restaurant: null,
	/** @type {CartRun | null} Unlike `restaurant`, it can be set while there are no lines. */
	run: null,
	/** @type {CartLine[]} */
	lines: [],
	/** @type {import("../services/api/schema").UnavailableLine[]} The lines that a reorder omitted. */
	unavailableLines: [],
	/** @type {{cartHash: string, quote: object} | null} For display while offline. */
	lastQuote: null,
	// These five are stored with the cart, so that Pay repeats the identical request after a restart.
	orderId: null,
	pickupCode: null,
	/** Null for ASAP. */
	pickupAt: null,
	/** Null for the default card. */
	paymentMethodId: null,
	shouldUseStampReward: false,
	/** True once `orderId` has been posted, after which the server may hold that order. */
	isSubmitted: false,
};

export const useCartStore = create(
	persist(
		(set, get) => ({
			...EMPTY_CART,

			/** Discards a cart of another restaurant; the caller asks the user first. */
			addLine(restaurant, line) {
				const cart = get().restaurant?.id === restaurant.id ? get() : createCart(restaurant, get());
				set({
					...cart,
					run: selectRun(get(), restaurant.id),
					lines: mergeLines([...cart.lines, createLine(line, randomUUID())]),
					unavailableLines: cart.unavailableLines.filter(
						({ menuItemId }) => menuItemId !== line.menuItemId,
					),
				});
			},

			/** Discards the current cart and its run; the caller asks the user first. */
			replaceCart(restaurant, { lines, unavailableLines }) {
				set({
					...createCart(restaurant, get()),
					lines: mergeLines(lines.map((line) => createLine(line, randomUUID()))),
					unavailableLines,
				});
			},

			/** Adds only what the cart lacks, so that a repeated call doesn't double the order. */
			addReorder(restaurant, { lines, unavailableLines }) {
				subtractLines(lines, get().lines).forEach((line) => get().addLine(restaurant, line));
				set({ unavailableLines });
			},

			/** Discards a cart of another restaurant; the caller asks the user first. */
			attachRun({ id, restaurantId, runnerName, isRunner, cutoffAt, dropOffNote }) {
				const cart = get().restaurant?.id === restaurantId ? get() : createEmptyCart(get());
				const run = { id, restaurantId, runnerName, isRunner, cutoffAt, dropOffNote };
				set({ ...cart, run, pickupAt: null });
			},

			detachRun() {
				set({ run: null });
			},

			dismissUnavailableLines() {
				set({ unavailableLines: [] });
			},

			replaceLine(key, newLine) {
				const lines = get().lines.map((line) =>
					line.key === key ? createLine(newLine, key) : line,
				);
				set({ lines: mergeLines(lines) });
			},

			/** A `quantity` of 0 removes the line. */
			setLineQuantity(key, quantity) {
				const lines = get()
					.lines.map((line) => (line.key === key ? { ...line, quantity } : line))
					.filter((line) => line.quantity > 0);
				set(lines.length > 0 ? { lines } : { ...createEmptyCart(get()), run: get().run });
			},

			setPickupAt(pickupAt) {
				set({ pickupAt });
			},

			setPaymentMethodId(paymentMethodId) {
				set({ paymentMethodId });
			},

			setShouldUseStampReward(shouldUseStampReward) {
				set({ shouldUseStampReward });
			},

			setLastQuote(lastQuote) {
				set({ lastQuote });
			},

			markSubmitted() {
				set({ isSubmitted: true });
			},

			/** Removes the lines of the placed order. Any other lines become a cart with a new order id. */
			removeOrderedLines(orderLines) {
				const lines = subtractLines(get().lines, orderLines);
				set(
					lines.length > 0
						? { lines, ...createOrderIdentifiers(), isSubmitted: false }
						: EMPTY_CART,
				);
			},

			clearCart: () => set(EMPTY_CART),
		}),
		{
			name: "swingby.cart",
			storage: createJSONStorage(() => AsyncStorage),
			// A run without lines isn't stored, so that it can't affect a visit on another day.
			partialize: (cart) => (cart.lines.length > 0 ? cart : { ...cart, run: null }),
			// `useSessionLifecycle` hydrates the cart behind the splash screen.
			skipHydration: true,
		},
	),
);

export const selectSubtotalCents = ({ lines }) =>
	lines.reduce((sum, line) => sum + line.quantity * line.unitPriceCents, 0);

/** @returns {CartRun | null} The cart's run, if it goes to `restaurantId`. */
export const selectRun = ({ run }, restaurantId) =>
	run?.restaurantId === restaurantId ? run : null;

function createEmptyCart(previousCart) {
	return { ...EMPTY_CART, ...getSubmission(previousCart) };
}

function createCart({ id, name }, previousCart) {
	return {
		...EMPTY_CART,
		restaurant: { id, name },
		...createOrderIdentifiers(),
		...getSubmission(previousCart),
	};
}

function createOrderIdentifiers() {
	return { orderId: randomUUID(), pickupCode: generatePickupCode() };
}

// A submitted order id outlives its lines. Otherwise a cart that is rebuilt after a lost response
// would be placed as a second order.
function getSubmission({ isSubmitted, orderId }) {
	return isSubmitted ? { isSubmitted, orderId } : {};
}

function createLine(line, key) {
	return { ...line, key, note: line.note.trim() };
}

/** Merges identical lines, unless their sum would exceed `MAX_LINE_QUANTITY`. */
function mergeLines(lines) {
	const mergedLines = [];
	for (const line of lines) {
		const index = mergedLines.findIndex(
			(candidate) =>
				getLineIdentity(candidate) === getLineIdentity(line) &&
				candidate.quantity + line.quantity <= MAX_LINE_QUANTITY,
		);
		if (index === -1) {
			mergedLines.push(line);
		} else {
			const { key, quantity } = mergedLines[index];
			mergedLines[index] = { ...line, key, quantity: quantity + line.quantity };
		}
	}
	return mergedLines;
}
