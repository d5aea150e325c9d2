import { getOrderingStatus, getRunAlert } from "../../src/utils/runOrdering";
import { buildRun } from "../factories/runs";

const CUTOFF_AT = "2027-03-12T20:10:00Z";

test.each([
	["open", 462_000, { isOpen: true, label: "7:42\u00A0left" }],
	["open", 0, { isOpen: false, label: "Closed" }],
	["sent", 60_000, { isOpen: false, label: "Closed" }],
	["cancelled", 60_000, { isOpen: false, label: "Cancelled" }],
])(
	"getOrderingStatus in state %s, %i ms before the cutoff, is %j",
	(state, remainingMs, expected) => {
		const now = Date.parse(CUTOFF_AT) - remainingMs;

		expect(getOrderingStatus({ state, cutoffAt: CUTOFF_AT }, now)).toEqual(expected);
	},
);

test.each([
	[{ state: "ready", isRunner: true }, "Tap for the pickup code and the list of bags."],
	[{ state: "ready", hasOrdered: true }, "Maya will collect it from Kumo Noodle Bar."],
	[{ state: "collected", hasOrdered: true }, "Maya has collected it."],
	[
		{ state: "collected", hasOrdered: true, dropOffNote: "Lobby" },
		"Maya has collected it. Drop-off: Lobby",
	],
])("getRunAlert for %j says %s", (fields, expectedMessage) => {
	expect(getRunAlert(buildRun(fields)).message).toBe(expectedMessage);
});

test.each([
	{ state: "sent", hasOrdered: true },
	{ state: "ready", hasOrdered: false },
	{ state: "collected", hasOrdered: false },
	{ state: "collected", hasOrdered: true, isRunner: true },
])("getRunAlert for %j is null", (fields) => {
	expect(getRunAlert(buildRun(fields))).toBeNull();
});
