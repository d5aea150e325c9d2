import { showToast } from "../stores/useToastStore";
import { getErrorMessage } from "../utils/getErrorMessage";
import { playSuccessHaptic } from "../utils/haptics";
import { getSendWarning } from "../utils/runParticipants";
import { useConfirmDialog } from "./useConfirmDialog";
import { useRunCartLines } from "./useRunCartLines";
import { useCancelRunMutation, useSendRunMutation } from "./useRuns";

/**
 * The runner's Send order and Cancel run. The caller renders a ConfirmDialog with `dialogProps`.
 * @param {import("../services/api/schema").RunResponse} run
 */
export function useRunClosing(run) {
	const { openDialog, dialogProps } = useConfirmDialog();
	const hasUnpaidCart = useRunCartLines(run.id).length > 0;
	const sendMutation = useSendRunMutation();
	const cancelMutation = useCancelRunMutation();

	function sendRun() {
		sendMutation.mutate(run.id, {
			onSuccess: playSuccessHaptic,
			onError: (error) => showRunErrorToast("Couldn't send the order", error),
		});
	}

	function cancelRun() {
		cancelMutation.mutate(run.id, {
			onError: (error) => showRunErrorToast("Couldn't cancel the run", error),
		});
	}

	function requestSend() {
		const warning = getSendWarning(run, { hasUnpaidCart });
		if (warning) {
			openDialog({ ...warning, cancelLabel: "Keep waiting", onConfirm: sendRun });
		} else {
			sendRun();
		}
	}

	function requestCancellation() {
		openDialog({
			title: "Cancel this run?",
			message: "Every order in it is cancelled too, and nobody is charged.",
			confirmLabel: "Yes, cancel it",
			cancelLabel: "Keep run",
			isDestructive: true,
			onConfirm: cancelRun,
		});
	}

	return {
		requestSend,
		requestCancellation,
		isSending: sendMutation.isPending,
		isCancelling: cancelMutation.isPending,
		dialogProps,
	};
}

function showRunErrorToast(title, error) {
	// The general text for run_closed addresses a member who is ordering.
	const message =
		error.code === "run_closed" ? "The run had already closed." : getErrorMessage(error);
	showToast({ tone: "danger", title, message });
}
