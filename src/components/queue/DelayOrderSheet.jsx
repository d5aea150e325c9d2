import { useDelayOrderMutation } from "../../hooks/useMerchantQueue";
import { showTransitionError } from "../../services/showTransitionError";
import { showToast } from "../../stores/useToastStore";
import { formatTargetName, isTransitionConflict } from "../../utils/queueMessages";
import { getTransitionVariables } from "../../utils/queueRuns";
import { formatTime } from "../../utils/time";
import DurationSheet from "./DurationSheet";

const DELAY_OPTIONS = [5, 10, 15, 30].map((minutes) => ({ minutes, label: `+${minutes} min` }));

/**
 * Adds minutes to the promised time of target.
 *
 * @param {object} props
 * @param {import("../../services/api/schema").QueueEntry} props.target
 * @param {string} props.timeZone
 * @param {boolean} props.isVisible
 * @param {() => void} props.onClose
 */
export default function DelayOrderSheet({ target, timeZone, isVisible, onClose }) {
	const delayMutation = useDelayOrderMutation();
	const targetName = formatTargetName(target);
	const recipients = target.runId ? "everyone in the run" : "the customer";

	function submitDelay(minutes) {
		// With expectedPromisedAt, a retry after a lost response doesn't add the minutes twice.
		delayMutation.mutate(
			{ ...getTransitionVariables(target), minutes, expectedPromisedAt: target.promisedAt },
			{ onSuccess: handleSuccess, onError: handleError },
		);
	}

	function handleSuccess({ promisedAt }) {
		onClose();
		showToast({
			tone: "success",
			title: `Added time to ${targetName}`,
			message: `It's now due at ${formatTime(promisedAt, timeZone)}.`,
		});
	}

	function handleError(error) {
		if (isTransitionConflict(error)) {
			delayMutation.reset();
			onClose();
			showTransitionError(target, error);
		}
	}

	return (
		<DurationSheet
			isVisible={isVisible}
			title={`Add time to ${targetName}`}
			description={`How much longer do you need? We'll tell ${recipients} the new time.`}
			options={DELAY_OPTIONS}
			mutation={delayMutation}
			onSelect={submitDelay}
			onClose={onClose}
		/>
	);
}
