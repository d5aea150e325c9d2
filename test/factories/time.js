/** Returns the ISO 8601 time `minutesFromNow` minutes after now; a negative value is in the past. */
export function buildTimestamp(minutesFromNow) {
	return new Date(Date.now() + minutesFromNow * 60_000).toISOString();
}
