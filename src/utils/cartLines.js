/** @import { CartLine } from "../stores/useCartStore" */
/** @import { OrderLine } from "../services/api/schema" */

/**
 * Returns a string that is equal for lines with the same menu item, options and note.
 * @param {CartLine | OrderLine} line
 */
export function getLineIdentity({ menuItemId, chosenOptions, note }) {
	return JSON.stringify([menuItemId, [...chosenOptions].sort(), note]);
}

/** Returns `lines` less the quantities in `subtractedLines`, without the lines that reach 0. */
export function subtractLines(lines, subtractedLines) {
	const quantitiesByIdentity = new Map();
	for (const line of subtractedLines) {
		const identity = getLineIdentity(line);
		quantitiesByIdentity.set(identity, (quantitiesByIdentity.get(identity) ?? 0) + line.quantity);
	}

	const remainingLines = [];
	for (const line of lines) {
		const identity = getLineIdentity(line);
		const subtractedQuantity = quantitiesByIdentity.get(identity) ?? 0;
		quantitiesByIdentity.set(identity, Math.max(0, subtractedQuantity - line.quantity));
		if (line.quantity > subtractedQuantity) {
			remainingLines.push({ ...line, quantity: line.quantity - subtractedQuantity });
		}
	}
	return remainingLines;
}

/** Compares items and quantities, whatever the order and the prices of the lines. */
export function areLinesEquivalent(firstLines, secondLines) {
	return (
		subtractLines(firstLines, secondLines).length === 0 &&
		subtractLines(secondLines, firstLines).length === 0
	);
}
