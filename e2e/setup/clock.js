/** Moves the server's clock to `instant`, from which it keeps running. */
export function setClock(api, instant) {
	return api.put("/dev/clock", { now: new Date(instant).toISOString() });
}

export function restoreClock(api) {
	return setClock(api, Date.now());
}
