import { getRandomValues } from "expo-crypto";
import { createURL } from "expo-linking";

// The server's alphabet, which omits characters that are easily confused, such as 0 and O.
const INVITE_CODE_ALPHABET = "ABCDEFGHJKMNPQRSTUVWXYZ23456789";
const INVITE_CODE_LENGTH = 6;
const INVITE_CODE_PATTERN = new RegExp(`^[A-Z0-9]{${INVITE_CODE_LENGTH}}$`);
const INVITE_LINK_PATTERN = /\/join\/([a-z0-9-]+)/i;
// Whitespace, the ASCII hyphen, and the Unicode dashes that smart punctuation inserts.
const SEPARATOR_PATTERN = /[\s\u2010-\u2015-]/g;

/** Returns a proposal such as "K7WQ2M". The server replaces a code that is taken. */
export function generateInviteCode() {
	return Array.from(
		getRandomValues(new Uint32Array(INVITE_CODE_LENGTH)),
		(randomValue) => INVITE_CODE_ALPHABET[randomValue % INVITE_CODE_ALPHABET.length],
	).join("");
}

/** Returns the code in `text`, which is a code or contains an invite link, or null if it has none. */
export function parseInviteCode(text) {
	const codeText = text.match(INVITE_LINK_PATTERN)?.[1] ?? text;
	const inviteCode = codeText.replace(SEPARATOR_PATTERN, "").toUpperCase();
	return INVITE_CODE_PATTERN.test(inviteCode) ? inviteCode : null;
}

/**
 * Returns the content for `sharingService.shareText`.
 * @param {import("../services/api/schema").TeamResponse} team
 */
export function buildInvitation({ name, inviteCode }) {
	const link = createURL(`join/${inviteCode}`);
	return {
		title: `Join ${name} on Swingby`,
		text: `Join ${name} on Swingby and we'll pick up each other's lunch. Enter the code ${inviteCode} under Teams, or open this link on your phone:\n${link}`,
	};
}
