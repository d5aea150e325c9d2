import {
	formatRewardCoverage,
	getLineNotice,
	getOrderDifferenceToast,
	getQuoteNotice,
} from "../../src/utils/checkoutNotices";
import { formatPrice } from "../../src/utils/formatPrice";
import { buildOrder } from "../factories/orders";
import { buildPaymentMethod } from "../factories/wallet";

const SLOT_TIME = "2027-03-05T20:30:00Z";

test.each([
	["removed", "remove"],
	["outside_time_window", "chooseTime"],
	["options_changed", "edit"],
	["unknown_reason", "remove"],
])("getLineNotice resolves the reason %s with the action %s", (reason, expected) => {
	expect(getLineNotice({ details: { lines: [{ index: 1, reason }] } }, 1).action).toBe(expected);
});

test("getQuoteNotice offers another time for a slot that is gone", () => {
	expect(getQuoteNotice({ code: "slot_unavailable" }, SLOT_TIME)).toEqual({
		message: "That pickup time is no longer available. Choose another.",
		action: "chooseTime",
	});
});

test.each([
	["the same choices", {}, undefined],
	["another time", { pickupAt: null }, "Pickup is at 12:30\u00A0pm."],
	[
		"another card",
		{ paymentMethod: buildPaymentMethod({ last4: "1881" }) },
		"It had already gone through on Visa ····\u00A04242.",
	],
])("getOrderDifferenceToast compares the order with %s", (_, overrides, expected) => {
	const order = buildOrder({ pickupAt: SLOT_TIME, promisedAt: SLOT_TIME });
	const choices = { pickupAt: SLOT_TIME, paymentMethod: buildPaymentMethod(), ...overrides };

	expect(getOrderDifferenceToast(order, choices)?.message).toBe(expected);
});

test.each([
	[{ stampRewardCents: 0, rewardsAvailable: 1 }, "Covers up to $8.00"],
	[{ stampRewardCents: 800, rewardsAvailable: 2 }, "Covers up to $8.00 · You have 2"],
	[
		{ stampRewardCents: 715, rewardsAvailable: 1 },
		"Covers up to $8.00. The $0.85 left over isn't kept.",
	],
])("formatRewardCoverage describes the quote %j", (quote, expectedText) => {
	const formatDollars = (amountCents) => formatPrice(amountCents, "USD");

	expect(formatRewardCoverage(quote, 800, formatDollars)).toBe(expectedText);
});

test("getLineNotice in a run offers removal instead of another time", () => {
	const error = { details: { lines: [{ index: 0, reason: "outside_time_window" }] } };

	expect(getLineNotice(error, 0, true).action).toBe("remove");
});

test.each([
	["run-1", null, "It had already joined this run."],
	[null, { id: "run-1" }, "It isn't part of the run, so you collect it."],
])("getOrderDifferenceToast reports runId %s for a cart with run %j", (runId, run, expected) => {
	expect(getOrderDifferenceToast(buildOrder({ runId }), { run, pickupAt: null }).message).toBe(
		expected,
	);
});

test.each([
	["restaurant_unavailable", "paused", /^This place isn't taking orders right now\. .*paused/],
	["restaurant_unavailable", "closed_today", /right now\. It's closed for the day\.$/],
	["restaurant_unavailable", "not_listed", /^This place isn't taking orders right now$/],
	["slot_unavailable", "full", /fully booked/],
])("getQuoteNotice explains %s with the reason %s", (code, reason, expected) => {
	expect(getQuoteNotice({ code, details: { reason } }, SLOT_TIME).message).toMatch(expected);
});
