import { formatShortName } from "../../src/utils/formatShortName";

test.each([
	["Sam Rivera", "Sam R."],
	["Sam", "Sam"],
	[" Ana  María López ", "Ana L."],
	["Ken 𠮷田", "Ken 𠮷."],
])("formatShortName formats %p as %p", (displayName, expected) => {
	expect(formatShortName(displayName)).toBe(expected);
});
