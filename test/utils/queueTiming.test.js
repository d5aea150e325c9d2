import { getQueueTiming, selectEntriesByState } from "../../src/utils/queueTiming";
import { buildQueueEntry } from "../factories/merchantQueue";

const buildInstant = (time) => `2027-03-08T${time}-05:00`;
const SLOT = { pickupAt: buildInstant("12:15:00") };

test.each([
	["12:00:42", "ASAP · waiting 0:42", "accent", {}],
	["11:59:59", "ASAP · waiting 0:00", "accent", {}],
	["12:07:00", "3:00 to accept", "danger", {}],
	["11:30:00", "For 12:15\u00A0pm", "accent", SLOT],
	["12:01:00", "For 12:15\u00A0pm · waiting 1:00", "accent", SLOT],
	["12:09:30", "For 12:15\u00A0pm · 0:30 to accept", "danger", SLOT],
	[
		"11:30:00",
		"Due 12:15\u00A0pm · start 12:00\u00A0pm",
		"neutral",
		{ ...SLOT, state: "accepted" },
	],
	["12:14:59", "Due 12:15\u00A0pm", "info", { state: "accepted" }],
	["12:15:30", "Due now", "info", { state: "accepted" }],
	["12:18:30", "3 min late", "danger", { state: "accepted" }],
	[
		"12:30:00",
		"Ready since 12:14\u00A0pm",
		"success",
		{ state: "ready", readyAt: buildInstant("12:14:00") },
	],
])("getQueueTiming at %s returns %p in the %s tone", (time, label, tone, overrides) => {
	const entry = buildQueueEntry({
		dueAt: buildInstant("12:00:00"),
		autoRejectAt: buildInstant("12:10:00"),
		promisedAt: buildInstant("12:15:00"),
		...overrides,
	});

	const timing = getQueueTiming(entry, "America/New_York", Date.parse(buildInstant(time)));

	expect(timing).toEqual({ label, tone });
});

test.each([
	["placed", "dueAt"],
	["accepted", "promisedAt"],
])("selectEntriesByState sorts %s entries by %s", (state, field) => {
	const laterEntry = buildQueueEntry({ state, [field]: buildInstant("12:30:00") });
	const earlierEntry = buildQueueEntry({ state, [field]: buildInstant("12:10:00") });

	expect(selectEntriesByState([laterEntry, earlierEntry], state)).toEqual([
		earlierEntry,
		laterEntry,
	]);
});
