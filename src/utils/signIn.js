import moment from "moment";

import { getErrorMessage } from "./getErrorMessage";

export const SIGN_IN_CODE_LENGTH = 6;

const COMPLETE_CODE_PATTERN = /(\d{3})[\s-]?(\d{3})(?!\d)/;

/**
 * Returns the code after a cell's text changed to `cellText`. A complete code in `cellText`, from
 * paste or autofill, replaces `code`; otherwise a trailing digit is appended to it.
 */
export function applyCellText(code, cellText) {
	const match = cellText.match(COMPLETE_CODE_PATTERN);
	if (match) {
		return match[1] + match[2];
	}
	return /\d$/.test(cellText) ? (code + cellText.at(-1)).slice(0, SIGN_IN_CODE_LENGTH) : code;
}

/** Like `getErrorMessage`, but states the duration of a rate limit, which can be hours. */
export function getSignInErrorMessage(error) {
	const retryAfterSeconds = error.details?.retryAfterSeconds;
	if (!retryAfterSeconds) {
		return getErrorMessage(error);
	}
	return `Too many tries. Try again in ${moment.duration(retryAfterSeconds, "seconds").humanize()}.`;
}
