const IGNORED_CHARACTERS_PATTERN = /[\u0300-\u036f'’‘`ʻ]/g;
// Letters that Unicode does not decompose.
const LETTER_REPLACEMENTS = { ø: "o", ł: "l", đ: "d", ı: "i", ß: "ss", œ: "oe", æ: "ae" };

/** Returns `text` in lowercase and without diacritics or apostrophes, for searching. */
export function foldText(text) {
	return text
		.normalize("NFKD")
		.toLowerCase()
		.replace(IGNORED_CHARACTERS_PATTERN, "")
		.replace(/[^ -~]/g, (letter) => LETTER_REPLACEMENTS[letter] ?? letter);
}
