/** Formats `texts` as "A", "A and B" or "A, B and C". */
export function formatList(texts) {
	return [texts.slice(0, -1).join(", "), texts.at(-1)].filter(Boolean).join(" and ");
}
