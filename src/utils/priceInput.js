/** The server's limit for a single amount. */
export const MAX_AMOUNT_CENTS = 1_000_000;

const IGNORED_CHARACTERS = /[\s$€£]/g;
// Thousands separators are refused, because "12,500" can also be a mistyped "12,50".
const PRICE_PATTERN = /^(\d*)(?:[.,](\d{0,2}))?$/;

/**
 * Parses "12", "12.5" or "12,50" without floating-point arithmetic.
 * @returns {number | null} Integer cents, null if `text` is blank, or NaN if it is malformed.
 */
export function parsePriceInput(text) {
	const compactText = text.replace(IGNORED_CHARACTERS, "");
	if (compactText === "") {
		return null;
	}
	const [, wholeDigits = "", fractionDigits = ""] = compactText.match(PRICE_PATTERN) ?? [];
	return wholeDigits || fractionDigits ? Number(wholeDigits + fractionDigits.padEnd(2, "0")) : NaN;
}

/** Formats 1250 as "12.50", and a missing amount as "". */
export function formatPriceInput(amountCents) {
	return Number.isInteger(amountCents) ? (amountCents / 100).toFixed(2) : "";
}

/**
 * @param {number | null} amountCents A result of `parsePriceInput`.
 * @param {{minCents: number, maxCents: number, isOptional: boolean}} constraints
 * @param {(amountCents: number) => string} formatPrice
 * @returns {string | undefined} The field's error message.
 */
export function findPriceError(amountCents, { minCents, maxCents, isOptional }, formatPrice) {
	if (amountCents === null) {
		return isOptional ? undefined : "Enter an amount";
	}
	if (Number.isNaN(amountCents)) {
		return "Write it like 12.50 or 1200, with no thousands separator";
	}
	if (amountCents < minCents) {
		return `Enter ${formatPrice(minCents)} or more`;
	}
	return amountCents > maxCents ? `Enter ${formatPrice(maxCents)} or less` : undefined;
}
