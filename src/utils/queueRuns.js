import { formatCount } from "./formatCount";
import { formatList } from "./formatList";
import { formatShortName } from "./formatShortName";

/** @import { QueueEntry, RunOrder } from "../services/api/schema" */

/**
 * @typedef {RunOrder & {label: string}} LabeledRunOrder
 * @typedef {QueueEntry | LabeledRunOrder} TransitionTarget An order, a run, or one order of a run.
 */

/**
 * Returns the orders of the run `entry`, each with a unique label: the customer's short name, or
 * else the full name, or else the full name and an ordinal.
 * @param {QueueEntry} entry
 * @returns {LabeledRunOrder[]}
 */
export function labelRunOrders({ runOrders }) {
	return runOrders.map((runOrder) => ({ ...runOrder, label: getUniqueLabel(runOrder, runOrders) }));
}

/** @param {RunOrder[]} runOrders */
export function selectPlacedOrders(runOrders) {
	return runOrders.filter(({ state }) => state === "placed");
}

/** Returns true if a card vault timeout has left only some orders of `entry` placed. */
export function isPartlyAccepted({ state, runOrders }) {
	return state === "placed" && runOrders.some((runOrder) => runOrder.state !== "placed");
}

/** Returns one line per menu item of `runOrders`, without options or notes, largest quantity first. */
export function aggregateLines(runOrders) {
	const linesByMenuItemId = new Map();
	for (const { menuItemId, name, quantity } of runOrders.flatMap(({ lines }) => lines)) {
		const previousQuantity = linesByMenuItemId.get(menuItemId)?.quantity ?? 0;
		linesByMenuItemId.set(menuItemId, {
			menuItemId,
			name,
			quantity: previousQuantity + quantity,
			optionNames: [],
		});
	}
	return [...linesByMenuItemId.values()].sort((first, second) => second.quantity - first.quantity);
}

/** @param {TransitionTarget} target */
export function getTransitionVariables({ id, runId }) {
	return runId ? { runId } : { orderId: id };
}

/** Formats the length of `runOrders` as "1 bag" or "3 bags". */
export function formatRunOrderCount(runOrders) {
	return formatCount(runOrders.length, "bag");
}

/** Formats the labels of `runOrders` as "Jon P., Maya O. and Priya N.". */
export function formatRunOrderLabels(runOrders) {
	return formatList(runOrders.map(({ label }) => label));
}

function getUniqueLabel(runOrder, runOrders) {
	const { customerName } = runOrder;
	const shortName = formatShortName(customerName);
	const shortNameMatches = runOrders.filter((other) =>
		isSameName(formatShortName(other.customerName), shortName),
	);
	if (shortNameMatches.length === 1) {
		return shortName;
	}
	const fullNameMatches = runOrders.filter((other) => isSameName(other.customerName, customerName));
	return fullNameMatches.length === 1
		? customerName
		: `${customerName} (${fullNameMatches.indexOf(runOrder) + 1})`;
}

// Labels are displayed in upper case.
function isSameName(name, otherName) {
	return name.toUpperCase() === otherName.toUpperCase();
}
