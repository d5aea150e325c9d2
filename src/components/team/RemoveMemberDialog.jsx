import { useRemoveTeamMemberMutation } from "../../hooks/useTeams";
import MutationDialog from "../modals/MutationDialog";

/**
 * @param {object} props
 * @param {string} props.teamId
 * @param {import("../../services/api/schema").TeamMemberResponse} props.member
 * @param {boolean} props.isVisible
 * @param {() => void} props.onClose
 */
export default function RemoveMemberDialog({ teamId, member, isVisible, onClose }) {
	const removeMutation = useRemoveTeamMemberMutation(teamId);

	return (
		<MutationDialog
			isVisible={isVisible}
			isDestructive
			title={`Remove ${member.displayName}?`}
			message="They won't hear about this team's runs. To stop them joining again, get a new code under Invite."
			confirmLabel="Remove from team"
			mutation={removeMutation}
			variables={member.userId}
			successTitle={`${member.displayName} was removed`}
			onClose={onClose}
		/>
	);
}
