import { formatRunCaption, formatRunTitle } from "../../src/utils/runSummary";
import { buildRun } from "../factories/runs";

test.each([
	[{}, "Maya is going to Kumo Noodle Bar"],
	[{ isRunner: true, state: "sent" }, "You're going to Kumo Noodle Bar"],
	[{ state: "sent", runnerName: null }, "A colleague is going to Kumo Noodle Bar"],
])("formatRunTitle(%j) returns %s", (overrides, expectedTitle) => {
	expect(formatRunTitle(buildRun(overrides))).toBe(expectedTitle);
});

test.each([
	[{}, "Maya's run · Yesterday"],
	[{ isRunner: true }, "Your run · Yesterday"],
])("formatRunCaption(%j) returns %s", (overrides, expectedCaption) => {
	const run = buildRun({ createdAt: "2027-03-11T20:00:00Z", ...overrides });

	expect(formatRunCaption(run, Date.parse("2027-03-12T20:00:00Z"))).toBe(expectedCaption);
});
