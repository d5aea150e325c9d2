import { useNavigation } from "@react-navigation/native";

import { useAccountQuery } from "../../hooks/useAccount";
import { useRemoveTeamMemberMutation } from "../../hooks/useTeams";
import { showToast } from "../../stores/useToastStore";
import { getLeaveTeamMessage } from "../../utils/teamMessages";
import ConfirmDialog from "../modals/ConfirmDialog";

/**
 * Leaves `team` after a confirmation, and then closes the screen.
 *
 * @param {object} props
 * @param {import("../../services/api/schema").TeamResponse} props.team
 * @param {boolean} props.isVisible
 * @param {() => void} props.onClose
 */
export default function LeaveTeamDialog({ team, isVisible, onClose }) {
	const navigation = useNavigation();
	const { data: account } = useAccountQuery();
	const removeMutation = useRemoveTeamMemberMutation(team.id);

	function closeDialog() {
		onClose();
		removeMutation.reset();
	}

	function handleSuccess() {
		closeDialog();
		navigation.goBack();
		showToast({ title: `You left ${team.name}` });
	}

	return (
		<ConfirmDialog
			isVisible={isVisible}
			isDestructive
			title={`Leave ${team.name}?`}
			message={getLeaveTeamMessage(team)}
			confirmLabel="Leave team"
			cancelLabel="Stay"
			isLoading={removeMutation.isPending}
			error={removeMutation.error}
			onConfirm={() => removeMutation.mutate(account.id, { onSuccess: handleSuccess })}
			onCancel={closeDialog}
		/>
	);
}
