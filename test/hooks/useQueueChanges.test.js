import { renderHook } from "@testing-library/react-native";

import { useQueueChanges } from "../../src/hooks/useQueueChanges";
import { buildQueueEntry } from "../factories/merchantQueue";

const placedEntry = buildQueueEntry();
const readyEntry = { ...placedEntry, state: "ready" };

test.each([
	["an added placed entry", [], [placedEntry], 1_000, ["add"]],
	["a removed placed entry", [placedEntry], [], 1_000, ["remove"]],
	["nothing for the first result", undefined, [placedEntry], 1_000, []],
	["nothing for a changed state", [placedEntry], [readyEntry], 1_000, []],
	["nothing for a removed ready entry", [readyEntry], [], 1_000, []],
	["no removal after a long gap", [placedEntry], [], 600_000, []],
])("useQueueChanges reports %s", (_, previousEntries, entries, gapMs, expected) => {
	const changes = [];
	const handlers = { onAdd: () => changes.push("add"), onRemove: () => changes.push("remove") };
	const { rerender } = renderHook((query) => useQueueChanges(query, handlers), {
		initialProps: { data: previousEntries, dataUpdatedAt: 0 },
	});

	rerender({ data: entries, dataUpdatedAt: gapMs });

	expect(changes).toEqual(expected);
});
