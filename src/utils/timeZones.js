const CITY_NAME_OVERRIDES = { Calcutta: "Kolkata", Sao_Paulo: "São Paulo" };

/** Returns the IANA name of the phone's zone. */
export function getDeviceTimeZone() {
	return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}

/** Formats "America/Los_Angeles" as "Los Angeles time". */
export function formatTimeZone(timeZone) {
	const city = timeZone.split("/").at(-1);
	return `${CITY_NAME_OVERRIDES[city] ?? city.replaceAll("_", " ")} time`;
}
