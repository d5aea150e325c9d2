/** A refused permission or a failed device feature. `code` selects the text for the user. */
export class DeviceError extends Error {
	/**
	 * @param {string} code
	 * @param {string} message
	 */
	constructor(code, message) {
		super(message);
		this.name = "DeviceError";
		this.code = code;
	}
}
