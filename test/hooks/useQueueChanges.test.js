import { renderHook } from "@testing-library/react-native";

import { useQueueChanges } from "../../src/hooks/useQueueChanges";
import { buildQueueEntry } from "../factories/merchantQueue";

const PLACED_ENTRY = buildQueueEntry();

test.each([
	["an added placed entry", [], [PLACED_ENTRY], ["added"]],
	["a missing order", [PLACED_ENTRY], [], ["missing"]],
	["nothing for the first result", undefined, [PLACED_ENTRY], []],
	["nothing for a changed state", [PLACED_ENTRY], [{ ...PLACED_ENTRY, state: "ready" }], []],
])("useQueueChanges reports %s", (_, previousEntries, nextEntries, expected) => {
	const changes = [];
	const handlers = {
		onEntryAdd: () => changes.push("added"),
		onOrdersMissing: () => changes.push("missing"),
	};
	const { rerender } = renderHook(({ entries }) => useQueueChanges(entries, handlers), {
		initialProps: { entries: previousEntries },
	});

	rerender({ entries: nextEntries });

	expect(changes).toEqual(expected);
});
