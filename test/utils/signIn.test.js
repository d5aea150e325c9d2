import { applyCellText, getSignInErrorMessage } from "../../src/utils/signIn";

test.each([
	["", "0", "0"],
	["00", "4", "004"],
	["00", "x", "00"],
	["00", "", "00"],
	["004217", "79", "004217"],
	["99", "004217", "004217"],
	["999999", "9004217", "004217"],
	["", " 004 217\n", "004217"],
	["", "004217 is your Swingby code for 10 minutes", "004217"],
])("applyCellText(%j, %j) returns %j", (code, cellText, expected) => {
	expect(applyCellText(code, cellText)).toBe(expected);
});

test.each([
	[60, "Too many tries. Try again in a minute."],
	[840, "Too many tries. Try again in 14 minutes."],
	[21_000, "Too many tries. Try again in 6 hours."],
])("getSignInErrorMessage states a rate limit of %i seconds", (retryAfterSeconds, expected) => {
	const error = { code: "rate_limited", details: { retryAfterSeconds } };

	expect(getSignInErrorMessage(error)).toBe(expected);
});
