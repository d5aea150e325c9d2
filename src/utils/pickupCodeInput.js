export const PICKUP_CODE_LENGTH = 4;

/** Returns the first PICKUP_CODE_LENGTH digits of typed or pasted `text`. */
export function normalizePickupCode(text) {
	return text.replace(/\D/g, "").slice(0, PICKUP_CODE_LENGTH);
}

/** Returns true if `text` is a complete pickup code and nothing else. */
export function isPickupCode(text) {
	return text.length === PICKUP_CODE_LENGTH && text === normalizePickupCode(text);
}
