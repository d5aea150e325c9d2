const TABULAR_STYLE = { fontVariant: ["tabular-nums"] };

/** Keeps the width of a text such as "7:42 left" constant. Other text is spared its wider hyphens. */
export function getCountdownStyle(text) {
	return /\d:\d\d/.test(text) ? TABULAR_STYLE : undefined;
}
