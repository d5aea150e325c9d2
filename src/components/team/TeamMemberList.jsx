import { useState } from "react";
import { StyleSheet } from "react-native";

import { useRemoveTeamMemberMutation, useTeamMembersQuery } from "../../hooks/useTeams";
import ConfirmDialog from "../modals/ConfirmDialog";
import CardListSkeleton from "../ui/CardListSkeleton";
import Divider from "../ui/Divider";
import PagedList from "../ui/PagedList";
import TeamMemberRow from "./TeamMemberRow";

/** @param {{team: import("../../services/api/schema").TeamResponse}} props */
export default function TeamMemberList({ team }) {
	const membersQuery = useTeamMembersQuery(team.id);
	const removeMutation = useRemoveTeamMemberMutation(team.id);
	// Separate from isDialogVisible, so that the name stays during the exit animation.
	const [selectedMember, setSelectedMember] = useState(null);
	const [isDialogVisible, setIsDialogVisible] = useState(false);

	function openDialog(member) {
		setSelectedMember(member);
		setIsDialogVisible(true);
	}

	function closeDialog() {
		setIsDialogVisible(false);
		removeMutation.reset();
	}

	return (
		<>
			<PagedList
				query={membersQuery}
				keyExtractor={(member) => member.userId}
				renderItem={({ item: member }) => (
					<TeamMemberRow
						member={member}
						isRemovable={team.isOwner && !member.isOwner}
						onRemove={() => openDialog(member)}
					/>
				)}
				ItemSeparatorComponent={Divider}
				skeleton={<CardListSkeleton cardHeight={56} />}
				emptyState={null}
				contentContainerStyle={styles.content}
			/>
			{selectedMember && (
				<ConfirmDialog
					isVisible={isDialogVisible}
					isDestructive
					title={`Remove ${selectedMember.displayName}?`}
					message="They won't hear about this team's runs. To stop them joining again, get a new code under Invite."
					confirmLabel="Remove from team"
					isLoading={removeMutation.isPending}
					error={removeMutation.error}
					onConfirm={() => removeMutation.mutate(selectedMember.userId, { onSuccess: closeDialog })}
					onCancel={closeDialog}
				/>
			)}
		</>
	);
}

const styles = StyleSheet.create({
	content: { gap: 0 },
});
