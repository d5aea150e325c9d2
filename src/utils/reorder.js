import { areLinesEquivalent } from "./cartLines";
import { formatLineTitle } from "./orderLines";

/** @import * as Schema from "../services/api/schema" */

const MAX_SUGGESTION_COUNT = 6;

const PHRASES_BY_REASON = {
	removed: "is no longer on the menu",
	sold_out: "is sold out",
	outside_time_window: "isn't served right now",
	option_sold_out: "has a choice that's sold out",
	options_changed: "has different choices now",
};

/**
 * Returns the most recent collected order for each distinct set of lines.
 * @param {Schema.OrderResponse[]} orders Newest first.
 */
export function selectReorderSuggestions(orders) {
	const suggestions = [];
	for (const order of orders) {
		const isDuplicate = suggestions.some(({ lines }) => areLinesEquivalent(lines, order.lines));
		if (order.state === "collected" && !order.refundedAt && !isDuplicate) {
			suggestions.push(order);
		}
	}
	return suggestions.slice(0, MAX_SUGGESTION_COUNT);
}

/** Formats `lines` as "Tonkotsu ramen, 2× Gyoza". */
export function formatSuggestionTitle(lines) {
	return lines.map((line) => (line.quantity > 1 ? formatLineTitle(line) : line.name)).join(", ");
}

/**
 * Returns a sentence such as "Gyoza is sold out." for each distinct name and reason.
 * @param {Schema.UnavailableLine[]} unavailableLines
 */
export function formatUnavailableLines(unavailableLines) {
	const sentences = unavailableLines.map(
		({ name, reason }) => `${name} ${PHRASES_BY_REASON[reason] ?? "is no longer available"}.`,
	);
	return [...new Set(sentences)].join("\n");
}

/** Returns the user's text for a reorder that has no available line. */
export function describeUnavailableOrder({ unavailableLines }) {
	return { title: "That order isn't available", message: formatUnavailableLines(unavailableLines) };
}
