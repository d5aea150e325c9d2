import {
	describeInviteError,
	describeResendError,
	getInviteToast,
	validateEmailList,
} from "../../src/utils/sentInvitations";

test.each([
	["kim@example.com", true],
	[" ,\n", "Enter at least one e-mail address"],
	["kim@example.com, alex", "“alex” isn't an e-mail address"],
	["a, b", "“a” and “b” aren't e-mail addresses"],
	["a, b, c, d, e", "“a”, “b”, “c” and 2 more aren't e-mail addresses"],
])("validateEmailList(%j) returns %j", (text, expected) => {
	expect(validateEmailList(text)).toBe(expected);
});

test("describeInviteError names the addresses that the server refused", () => {
	const error = { code: "validation_failed", details: { invalidIndexes: [1] } };

	expect(describeInviteError(error, ["kim@example.com", "a..b@example.com"])).toBe(
		"“a..b@example.com” isn't an e-mail address, so nobody was invited.",
	);
});

test("describeResendError names the daily limit", () => {
	expect(describeResendError({ code: "rate_limited" })).toMatch(/Try again tomorrow/);
});

test.each([
	[1, 0, "1 person invited", "They'll get an e-mail in a moment."],
	[1200, 2, "1,200 people invited", "2 people had already joined or been invited."],
	[0, 1, "Nobody new to invite", "1 person had already joined or been invited."],
])(
	"getInviteToast describes %i invited and %i skipped",
	(invitedCount, skippedCount, title, message) => {
		expect(getInviteToast({ invitedCount, skippedCount })).toMatchObject({ title, message });
	},
);

test("getInviteToast reports that open invitations took the request's plan", () => {
	const { message } = getInviteToast({ invitedCount: 0, skippedCount: 1 }, "meal-plan-id");

	expect(message).toMatch(/now has this plan/);
});
