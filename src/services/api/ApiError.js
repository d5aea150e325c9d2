/** A failed request. `status` is null if no response arrived. */
export class ApiError extends Error {
	/** @param {{code: string, message: string, status?: number | null, details?: object}} fields */
	constructor({ code, message, status = null, details }) {
		super(message);
		this.name = "ApiError";
		this.code = code;
		this.status = status;
		this.details = details ?? {};
	}
}
