import { formatRunTitle } from "../../src/utils/runSummary";
import { buildRun } from "../factories/runs";

test.each([
	[{}, "Maya is going to Kumo Noodle Bar"],
	[{ isRunner: true, state: "sent" }, "You're going to Kumo Noodle Bar"],
	[{ state: "cancelled" }, "Maya's run to Kumo Noodle Bar"],
	[{ state: "collected", runnerName: null }, "A colleague went to Kumo Noodle Bar"],
])("formatRunTitle(%j) returns %s", (overrides, expectedTitle) => {
	expect(formatRunTitle(buildRun(overrides))).toBe(expectedTitle);
});
