export class LocationError extends Error {
	/**
	 * @param {"location_refused" | "location_unavailable"} code
	 * @param {string} message
	 */
	constructor(code, message) {
		super(message);
		this.name = "LocationError";
		this.code = code;
	}
}
