// react-hook-form rules. They catch typing mistakes early; the server has the complete rules.

export const INVALID_EMAIL_MESSAGE = "That doesn't look like an e-mail address";

export const EMAIL_RULES = {
	required: "Enter your e-mail address",
	pattern: { value: /^\s*[^\s@]+@[^\s@]+\.[^\s@]+\s*$/, message: INVALID_EMAIL_MESSAGE },
};

export const MAX_DISPLAY_NAME_LENGTH = 50;

export const DISPLAY_NAME_RULES = buildRequiredTextRules("Enter your name");

/** Unlike `required`, these rules also reject text that is only whitespace. */
export function buildRequiredTextRules(message) {
	return { validate: (text) => text.trim() !== "" || message };
}
