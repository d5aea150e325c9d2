import { getErrorMessage } from "./getErrorMessage";

export const MIN_CUTOFF_MINUTES = 5;
export const MAX_CUTOFF_MINUTES = 60;
export const CUTOFF_STEP_MINUTES = 5;
export const DEFAULT_CUTOFF_MINUTES = 15;

/**
 * Describes a failure to start a run. `suggestedMinutes` is set if an earlier cutoff would succeed.
 * @param {import("../services/api/ApiError").ApiError} error
 * @returns {{message: string, suggestedMinutes?: number}}
 */
export function describeStartRunError(error) {
	if (error.code !== "cutoff_too_late") {
		return { message: getErrorMessage(error) };
	}
	const { maxCutoffMinutes } = error.details;
	if (maxCutoffMinutes < MIN_CUTOFF_MINUTES) {
		return { message: "They close too soon for a run. Choose another place." };
	}
	return {
		message: getErrorMessage(error),
		suggestedMinutes: maxCutoffMinutes - (maxCutoffMinutes % CUTOFF_STEP_MINUTES),
	};
}
