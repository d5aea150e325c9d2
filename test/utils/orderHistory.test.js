import { formatPrice } from "../../src/utils/formatPrice";
import {
	describeRefund,
	getOrderOutcome,
	isSale,
	listOrderTimes,
} from "../../src/utils/orderHistory";
import { buildHistoryOrder, buildOrderAmounts } from "../factories/orderHistory";

const TIME_ZONE = "America/Los_Angeles";
const REFUNDED_AT = "2026-01-07T01:30:00Z";

const formatDollars = (amountCents) => formatPrice(amountCents, "USD");

test.each([
	[{ state: "placed" }, "New"],
	[{ state: "collected" }, "Collected"],
	[{ state: "cancelled" }, "Cancelled"],
	[{ state: "collected", refundedAt: REFUNDED_AT }, "Refunded"],
	[{ state: "rejected", rejectionCause: "staff" }, "Rejected"],
	[{ state: "rejected", rejectionCause: "timeout" }, "Missed"],
	[{ state: "rejected", rejectionCause: "capture_failed" }, "Not paid"],
])("getOrderOutcome labels %j as %s", (overrides, expected) => {
	expect(getOrderOutcome(buildHistoryOrder(overrides)).label).toBe(expected);
});

test.each([
	[{}, true],
	[{ acceptedAt: null }, false],
	[{ refundedAt: REFUNDED_AT }, false],
])("isSale of an order with %j is %s", (overrides, expected) => {
	expect(isSale(buildHistoryOrder(overrides))).toBe(expected);
});

test("listOrderTimes omits unset times and dates those on another local day", () => {
	const order = buildHistoryOrder({ readyAt: null, collectedAt: null, refundedAt: REFUNDED_AT });

	expect(listOrderTimes(order, TIME_ZONE)).toEqual([
		{ label: "Came in", text: "12:00\u00A0pm" },
		{ label: "Accepted", text: "12:01\u00A0pm" },
		{ label: "Refunded", text: "Jan 6, 5:30\u00A0pm" },
	]);
});

test("listOrderTimes starts a scheduled order with its slot", () => {
	const order = buildHistoryOrder({ pickupAt: "2026-01-05T20:15:00Z" });

	expect(listOrderTimes(order, TIME_ZONE)[0]).toEqual({
		label: "Scheduled for",
		text: "12:15\u00A0pm",
	});
});

test("describeRefund names each payment source with its amount", () => {
	const amounts = buildOrderAmounts({
		totalCents: 295,
		perkCreditCents: 500,
		stampRewardCents: 800,
	});

	expect(describeRefund(buildHistoryOrder({ amounts }), formatDollars)).toBe(
		"The customer gets back $2.95 on their card, $5.00 of company credit and the reward that paid $8.00. You can't undo this.",
	);
});

test("describeRefund omits the card if it paid nothing", () => {
	const amounts = buildOrderAmounts({ totalCents: 0, perkCreditCents: 1595 });

	expect(describeRefund(buildHistoryOrder({ amounts }), formatDollars)).not.toMatch(/card/);
});

test("describeRefund warns that an uncollected order leaves the queue", () => {
	expect(describeRefund(buildHistoryOrder({ state: "accepted" }), formatDollars)).toMatch(
		/leaves your queue/,
	);
});
