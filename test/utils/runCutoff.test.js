import { describeStartRunError } from "../../src/utils/runCutoff";

function buildCutoffError(maxCutoffMinutes) {
	return { code: "cutoff_too_late", details: { maxCutoffMinutes } };
}

test.each([
	[5, 5],
	[14, 10],
	[30, 30],
])("describeStartRunError with maxCutoffMinutes=%d suggests %d", (maxCutoffMinutes, expected) => {
	expect(describeStartRunError(buildCutoffError(maxCutoffMinutes)).suggestedMinutes).toBe(expected);
});

test("describeStartRunError suggests another restaurant if no cutoff fits", () => {
	expect(describeStartRunError(buildCutoffError(4))).toEqual({
		message: "They close too soon for a run. Choose another place.",
	});
});
