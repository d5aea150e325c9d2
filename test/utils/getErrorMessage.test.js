import { getErrorMessage, getSpreadsheetErrorMessage } from "../../src/utils/getErrorMessage";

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

test.each([
	["malformed_csv", { rowNumber: 12 }, "Row 12 has a quotation mark"],
	["malformed_csv", {}, "A quotation mark in that file"],
	["ambiguous_email_column", { columns: ["Mail 1", "Mail 2"] }, "“Mail 1”, “Mail 2”"],
	["payload_too_large", {}, "10 MB"],
])(
	"getSpreadsheetErrorMessage names the cause of %s with details %j",
	(code, details, expected) => {
		expect(getSpreadsheetErrorMessage({ code, details })).toContain(expected);
	},
);
