/** Returns the IANA name of the phone's zone. */
export function getDeviceTimeZone() {
	return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}

/** Formats "America/Los_Angeles" as "Los Angeles time". */
export function formatTimeZone(timeZone) {
	return `${timeZone.split("/").at(-1).replaceAll("_", " ")} time`;
}
