import { EMAIL_RULES } from "../constants/fieldRules";

// A display name can contain a comma: `"Rivera, Sam" <…>`, which Outlook writes without the quotes.
const QUOTED_NAME_PATTERN = /"[^"\n]*" *(?=<)/g;
const LEADING_SURNAME_PATTERN = /^[^@,.<]+,(?=[^@,<]+<[^,]*$)/;

/**
 * Reads addresses separated by commas, semicolons, spaces or line breaks, with or without names.
 * @param {string} text
 * @returns {{emails: string[], invalidEntries: string[]}} `emails` is lowercase and has no duplicates.
 */
export function parseEmailList(text) {
	const candidates = splitEntries(text).flatMap(extractCandidates);
	const emails = candidates.filter(isEmail).map((email) => email.toLowerCase());
	return {
		emails: [...new Set(emails)],
		invalidEntries: candidates.filter((candidate) => !isEmail(candidate)),
	};
}

function splitEntries(text) {
	return text
		.replace(QUOTED_NAME_PATTERN, "")
		.split(/[;\r\n]/)
		.flatMap((line) => line.replace(LEADING_SURNAME_PATTERN, "").split(","))
		.map((entry) => entry.trim())
		.filter(Boolean);
}

// Only brackets or a tab set a name apart. After a space, as in "sam rivera@…", it may be a typo.
function extractCandidates(entry) {
	const addressParts = entry.split(/[<>()\t]/).filter((part) => part.includes("@"));
	if (addressParts.length === 0) {
		return [entry];
	}
	return addressParts
		.flatMap((part) => part.trim().split(/\s+/))
		.map((word) => word.replace(/^(mailto:|["'])|["'.]$/gi, ""));
}

function isEmail(text) {
	return EMAIL_RULES.pattern.value.test(text);
}
