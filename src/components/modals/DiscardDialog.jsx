import ConfirmDialog from "./ConfirmDialog";

/** Asks before unsaved input is lost. Pass it a `message` and useDiscardConfirmation's `dialogProps`. */
export default function DiscardDialog(dialogProps) {
	return (
		<ConfirmDialog
			isDestructive
			title="Discard your changes?"
			confirmLabel="Discard"
			cancelLabel="Keep editing"
			{...dialogProps}
		/>
	);
}
