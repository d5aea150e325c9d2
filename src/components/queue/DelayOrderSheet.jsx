import { useDelayOrderMutation } from "../../hooks/useMerchantQueue";
import { showToast } from "../../stores/useToastStore";
import { formatTargetName, getConflictMessage } from "../../utils/queueMessages";
import { getTransitionVariables } from "../../utils/queueRuns";
import DurationSheet from "./DurationSheet";

const DELAY_OPTIONS = [5, 10, 15, 30].map((minutes) => ({ minutes, label: `+${minutes} min` }));

/**
 * Adds minutes to the promised time of target.
 *
 * @param {object} props
 * @param {import("../../services/api/schema").QueueEntry} props.target
 * @param {boolean} props.isVisible
 * @param {() => void} props.onClose
 * @param {(target: object, error: Error) => void} props.onConflict Called if target is no longer accepted.
 */
export default function DelayOrderSheet({ target, isVisible, onClose, onConflict }) {
	const delayMutation = useDelayOrderMutation();
	const targetName = formatTargetName(target);
	const recipients = target.runId ? "everyone in the run" : "the customer";

	function submitDelay(minutes) {
		delayMutation.mutate(
			{ ...getTransitionVariables(target), minutes },
			{ onSuccess: handleSuccess, onError: handleError },
		);
	}

	function handleSuccess(_response, { minutes }) {
		onClose();
		showToast({ tone: "success", title: `Added ${minutes} min to ${targetName}` });
	}

	function handleError(error) {
		if (getConflictMessage(target, error)) {
			delayMutation.reset();
			onClose();
			onConflict(target, error);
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
