import {
	formatSuggestionTitle,
	formatUnavailableLines,
	selectReorderSuggestions,
} from "../../src/utils/reorder";
import { buildOrder, buildOrderLine } from "../factories/orders";
import { buildTimestamp } from "../factories/time";

test("selectReorderSuggestions keeps the newest of orders with equivalent lines", () => {
	const lines = [buildOrderLine(), buildOrderLine()];
	const newerOrder = buildOrder({ state: "collected", lines });
	const otherOrder = buildOrder({ state: "collected" });
	const olderOrder = buildOrder({ state: "collected", lines: lines.toReversed() });

	expect(selectReorderSuggestions([newerOrder, otherOrder, olderOrder])).toEqual([
		newerOrder,
		otherOrder,
	]);
});

test.each([
	["cancelled", { state: "cancelled" }],
	["refunded", { state: "collected", refundedAt: buildTimestamp(0) }],
])("selectReorderSuggestions omits a %s order", (_, overrides) => {
	expect(selectReorderSuggestions([buildOrder(overrides)])).toEqual([]);
});

test("formatSuggestionTitle omits a quantity of 1", () => {
	const lines = [buildOrderLine(), buildOrderLine({ name: "Gyoza", quantity: 2 })];

	expect(formatSuggestionTitle(lines)).toBe("Tonkotsu ramen, 2× Gyoza");
});

test("formatUnavailableLines names a sold-out item and one with a deleted option, once each", () => {
	const soldOutLine = { name: "Gyoza", reason: "sold_out" };
	const changedLine = { name: "Ramen", reason: "options_changed" };

	expect(formatUnavailableLines([soldOutLine, changedLine, soldOutLine])).toBe(
		"Gyoza is sold out.\nRamen has different choices now.",
	);
});
