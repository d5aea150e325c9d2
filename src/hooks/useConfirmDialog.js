import { useState } from "react";

/**
 * `openDialog(props)` sets the `dialogProps` of a ConfirmDialog that closes on either choice.
 * `dialogProps` is null until the first call.
 */
export function useConfirmDialog() {
	const [dialogProps, setDialogProps] = useState(null);

	function openDialog({ onConfirm, ...content }) {
		// The content is kept, so that the dialog shows it while it fades out.
		const closeDialog = () => setDialogProps((props) => ({ ...props, isVisible: false }));
		setDialogProps({
			...content,
			isVisible: true,
			onCancel: closeDialog,
			onConfirm() {
				closeDialog();
				onConfirm();
			},
		});
	}

	return { openDialog, dialogProps };
}
