import {
	buildRemovalNotice,
	findMissingOrders,
	getRemovalCause,
} from "../../src/utils/queueRemovals";
import { buildQueueEntry, buildRunQueueEntry } from "../factories/merchantQueue";
import { buildHistoryOrder } from "../factories/orderHistory";

/** Returns the first orders of a run of Jon, Maya and Priya, one for each of `causes`. */
function buildRemovedRunOrders(causes) {
	const orders = findMissingOrders([buildRunQueueEntry()], []);
	return causes.map((cause, index) => ({ ...orders[index], cause }));
}

test.each([
	["placed", 1],
	["accepted", 1],
	["ready", 0],
])("findMissingOrders counts a missing %s order %i times", (state, expectedCount) => {
	expect(findMissingOrders([buildQueueEntry({ state })], [])).toHaveLength(expectedCount);
});

test("findMissingOrders returns the order that has left a queued run", () => {
	const entry = buildRunQueueEntry();

	const orders = findMissingOrders([entry], [{ ...entry, runOrders: entry.runOrders.slice(1) }]);

	expect(orders).toMatchObject([{ id: entry.runOrders[0].id, label: "Jon P." }]);
});

test.each(["collected", "accepted"])("getRemovalCause is null for the state %s", (state) => {
	expect(getRemovalCause(buildHistoryOrder({ state }))).toBeNull();
});

test.each([
	[["timeout"], "Don't make the bag for Jon P."],
	[["timeout", "timeout"], "Don't make the bags for Jon P. and Maya O."],
	[["timeout", "timeout", "timeout"], "Don't make run 1906"],
	[["cancelled", "timeout"], "Don't make the bag for Maya O."],
])("buildRemovalNotice titles a run's removals %j as %p", (causes, expected) => {
	expect(buildRemovalNotice(buildRemovedRunOrders(causes)).title).toBe(expected);
});

test("buildRemovalNotice names the run of a removed order", () => {
	expect(buildRemovalNotice(buildRemovedRunOrders(["cancelled"])).message).toBe(
		"Run 1906 · The customer cancelled.",
	);
});
