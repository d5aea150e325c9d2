import { showToast } from "../stores/useToastStore";
import { playErrorHaptic } from "../utils/haptics";
import { describeTransitionError, formatTargetName } from "../utils/queueMessages";

/**
 * @param {import("../utils/queueRuns").TransitionTarget} target
 * @param {import("./api/ApiError").ApiError} error
 */
export function showTransitionError(target, error) {
	playErrorHaptic();
	showToast({
		tone: "danger",
		title: `Couldn't update ${formatTargetName(target)}`,
		message: describeTransitionError(target, error),
	});
}
