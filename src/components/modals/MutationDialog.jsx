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
 */
export default function MutationDialog({
	mutation,
	variables,
	successTitle,
	onClose,
	...dialogProps
}) {
	function closeDialog() {
		onClose();
		mutation.reset();
	}

	function handleSuccess() {
		closeDialog();
		showToast({ tone: "success", title: successTitle });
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
