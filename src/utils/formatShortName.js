/** Formats "Sam Rivera" as "Sam R.". A single word is returned whole. */
export function formatShortName(displayName) {
	const [firstWord, ...otherWords] = displayName.trim().split(/\s+/);
	if (otherWords.length === 0) {
		return firstWord;
	}
	// Array.from splits by code point, which keeps a surrogate pair intact.
	return `${firstWord} ${Array.from(otherWords.at(-1))[0]}.`;
}
