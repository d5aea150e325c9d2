import { showToast } from "../../stores/useToastStore";
import ConfirmDialog from "./ConfirmDialog";

/**
 * Runs a mutation once the user confirms it. Other props go to ConfirmDialog.
 *
 * @param {object} props
 * @param {import("@tanstack/react-query").UseMutationResult} props.mutation
 * @param {unknown} props.variables
 * @param {string} props.successTitle Shown in a toast.
 * @param {() => void} props.onClose
 * @param {() => void} [props.onSuccess]
 */
export default function MutationDialog({
	mutation,
	variables,
	successTitle,
	onClose,
	onSuccess,
	...dialogProps
}) {
	function closeDialog() {
		onClose();
		mutation.reset();
	}

	function handleSuccess() {
		closeDialog();
		showToast({ tone: "success", title: successTitle });
		onSuccess?.();
	}

	return (
		<ConfirmDialog
			isLoading={mutation.isPending}
			error={mutation.error}
			onConfirm={() => mutation.mutate(variables, { onSuccess: handleSuccess })}
			onCancel={closeDialog}
			{...dialogProps}
		/>
	);
}
