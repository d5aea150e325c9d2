import { getErrorMessage } from "../../src/utils/getErrorMessage";

test.each([
	["a known code", { code: "invalid_code" }, "Code invalid"],
	["an unknown code", { code: "unknown_code" }, "Something went wrong. Please try again."],
	[
		"an error without a code",
		new TypeError("x is null"),
		"Something went wrong. Please try again.",
	],
])("getErrorMessage returns the user's text for %s", (_, error, expected) => {
	expect(getErrorMessage(error)).toBe(expected);
});
