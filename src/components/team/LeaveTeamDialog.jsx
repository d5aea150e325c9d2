import { useNavigation } from "@react-navigation/native";

import { useAccountQuery } from "../../hooks/useAccount";
import { useRemoveTeamMemberMutation } from "../../hooks/useTeams";
import { getLeaveTeamMessage } from "../../utils/teamMessages";
import MutationDialog from "../modals/MutationDialog";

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

	return (
		<MutationDialog
			isVisible={isVisible}
			isDestructive
			title={`Leave ${team.name}?`}
			message={getLeaveTeamMessage(team)}
			confirmLabel="Leave team"
			cancelLabel="Stay"
			mutation={removeMutation}
			variables={account.id}
			successTitle={`You left ${team.name}`}
			onClose={onClose}
			onSuccess={() => navigation.goBack()}
		/>
	);
}
