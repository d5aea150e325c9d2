import { useState } from "react";

import { useRotateInviteCodeMutation } from "../../hooks/useTeams";
import ConfirmDialog from "../modals/ConfirmDialog";
import Button from "../ui/Button";

/**
 * It holds its own dialog, because iOS presents a modal over a sheet only if it is a descendant of it.
 *
 * @param {{team: import("../../services/api/schema").TeamResponse}} props
 */
export default function RotateInviteCodeAction({ team }) {
	const rotateMutation = useRotateInviteCodeMutation(team.id);
	const [isDialogVisible, setIsDialogVisible] = useState(false);

	function closeDialog() {
		setIsDialogVisible(false);
		rotateMutation.reset();
	}

	return (
		<>
			<Button
				variant="text"
				size="small"
				icon="refresh"
				label="Get a new code"
				requiresConnection
				onPress={() => setIsDialogVisible(true)}
			/>
			<ConfirmDialog
				isVisible={isDialogVisible}
				isDestructive
				title="Replace the invite code?"
				message="The code and links you've shared will stop working. Nobody is removed."
				confirmLabel="Replace code"
				cancelLabel="Keep this code"
				isLoading={rotateMutation.isPending}
				error={rotateMutation.error}
				onConfirm={() => rotateMutation.mutate(undefined, { onSuccess: closeDialog })}
				onCancel={closeDialog}
			/>
		</>
	);
}
