import { formatPrice } from "../../src/utils/formatPrice";
import { formatOrderDate, formatPaymentStatus, getOrderStatus } from "../../src/utils/orderStatus";
import { buildOrder } from "../factories/orders";
import { buildRestaurant } from "../factories/restaurants";

const NOW = Date.parse("2027-01-08T17:12:00Z");
const REFUNDED = { state: "ready", isActive: false, refundedAt: "2027-01-08T17:10:00Z" };

function buildNewYorkOrder(overrides) {
	const restaurant = buildRestaurant({ timeZone: "America/New_York" });
	return buildOrder({ restaurant, ...overrides });
}

describe("getOrderStatus", () => {
	test.each([
		["Confirming payment", { state: "pending_payment", isActive: true }],
		["Payment not finished", { state: "pending_payment" }],
		["Order placed", { state: "placed" }],
		["Ready at 12:24\u00A0pm", { state: "accepted", promisedAt: "2027-01-08T17:24:00Z" }],
		["Ready at 12:00\u00A0am tomorrow", { state: "accepted", promisedAt: "2027-01-09T05:00:00Z" }],
		["Ready at 12:12\u00A0pm", { state: "accepted", promisedAt: "2027-01-08T17:11:01Z" }],
		["Running late", { state: "accepted", promisedAt: "2027-01-08T17:11:00Z" }],
		["Ready to collect", { state: "ready" }],
		["Not collected", { state: "ready", isActive: false }],
		["Order collected", { state: "collected" }],
		["Order cancelled", { state: "cancelled" }],
		["Order not accepted", { state: "rejected", rejectionCause: "staff" }],
		["No answer in time", { state: "rejected", rejectionCause: "timeout" }],
		["Payment failed", { state: "rejected", rejectionCause: "capture_failed" }],
		["Order refunded", REFUNDED],
	])("returns the headline %j for %j", (expectedHeadline, overrides) => {
		expect(getOrderStatus(buildNewYorkOrder(overrides), NOW).headline).toBe(expectedHeadline);
	});

	test.each([
		{ state: "pending_payment" },
		{ state: "cancelled" },
		{ state: "rejected", rejectionCause: "staff" },
		{ state: "rejected", rejectionCause: "timeout" },
		{ state: "rejected", rejectionCause: "capture_failed" },
	])("says that nothing was charged for %j", (overrides) => {
		expect(getOrderStatus(buildOrder(overrides), NOW).message).toContain("Nothing was charged.");
	});

	test("quotes the staff's rejection reason", () => {
		const order = buildOrder({ state: "rejected", rejectionReason: "Out of broth" });

		expect(getOrderStatus(order, NOW).message).toContain("“Out of broth”");
	});

	test("returns the pickup instructions for a ready order", () => {
		const restaurant = buildRestaurant({ pickupInstructions: "Use the side door." });

		expect(getOrderStatus(buildOrder({ state: "ready", restaurant }), NOW).message).toBe(
			"Use the side door.",
		);
	});
});

test.each([
	["$15.75 on hold", { state: "placed" }],
	["Paid $15.75", { state: "accepted" }],
	["Paid $15.75", { state: "ready", isActive: false }],
	["Refunded $15.75", REFUNDED],
	["Not charged", { state: "cancelled" }],
	["Not charged", { state: "rejected" }],
	["Nothing to pay", { state: "placed", totalCents: 0 }],
])("formatPaymentStatus returns %j for %j", (expectedText, overrides) => {
	const formatDollars = (amountCents) => formatPrice(amountCents, "USD");

	expect(formatPaymentStatus(buildOrder(overrides), formatDollars)).toBe(expectedText);
});

test("formatOrderDate uses the date and time of the restaurant's zone", () => {
	const order = buildNewYorkOrder({ createdAt: "2027-01-08T02:30:00Z" });

	expect(formatOrderDate(order, NOW)).toBe("Yesterday, 9:30\u00A0pm");
});
