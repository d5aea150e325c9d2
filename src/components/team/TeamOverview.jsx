import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { useTeamRunsQuery } from "../../hooks/useRuns";
import { useTeamMembersQuery } from "../../hooks/useTeams";
import { useThemedStyles } from "../../hooks/useThemedStyles";
import { formatTeamSize } from "../../utils/teamMessages";
import PushPermissionCard from "../order/PushPermissionCard";
import CardListSkeleton from "../ui/CardListSkeleton";
import EmptyStateView from "../ui/EmptyStateView";
import PagedList from "../ui/PagedList";
import SegmentedControl from "../ui/SegmentedControl";
import InviteButton from "./InviteButton";
import MemberAvatars from "./MemberAvatars";
import RemoveMemberDialog from "./RemoveMemberDialog";
import TeamHeading from "./TeamHeading";
import TeamMemberCard from "./TeamMemberCard";
import TeamRunCard from "./TeamRunCard";

const SECTIONS = [
	{ value: "runs", label: "Runs" },
	{ value: "members", label: "Members" },
];

/**
 * The runs or the members of team. They share one list, so that its header stays mounted.
 *
 * @param {{team: import("../../services/api/schema").TeamResponse}} props
 */
export default function TeamOverview({ team }) {
	const styles = useThemedStyles(createStyleSheet);
	const runsQuery = useTeamRunsQuery(team.id);
	const membersQuery = useTeamMembersQuery(team.id);
	const [section, setSection] = useState("runs");
	// The member is kept after the dialog closes, so that the name stays during the exit animation.
	const [removal, setRemoval] = useState(null);

	const listPropsBySection = {
		runs: {
			query: runsQuery,
			renderItem: ({ item: run }) => <TeamRunCard run={run} />,
			emptyState: (
				<EmptyStateView
					illustration="running-shoe"
					title="No runs yet"
					message="Start one, and the team can join in."
				/>
			),
		},
		members: {
			query: membersQuery,
			keyExtractor: (member) => member.userId,
			renderItem: ({ item: member }) => (
				<TeamMemberCard
					member={member}
					isRemovable={team.isOwner && !member.isOwner}
					onRemove={() => setRemoval({ member, isVisible: true })}
				/>
			),
		},
	};

	const header = (
		<View style={styles.header}>
			<TeamHeading
				image={<MemberAvatars team={team} size={56} />}
				title={team.name}
				subtitle={formatTeamSize(team)}
			/>
			<InviteButton team={team} trailingLabel={team.inviteCode} />
			<PushPermissionCard
				title="Never miss a run"
				message="Hear when a teammate heads out."
				refusedMessage="You won't hear when a teammate heads out."
			/>
			<SegmentedControl
				label="Team sections"
				options={SECTIONS}
				value={section}
				onChange={setSection}
			/>
		</View>
	);

	return (
		<>
			<PagedList
				ListHeaderComponent={header}
				skeleton={<CardListSkeleton cardHeight={72} />}
				{...listPropsBySection[section]}
			/>
			{removal && (
				<RemoveMemberDialog
					teamId={team.id}
					{...removal}
					onClose={() => setRemoval({ ...removal, isVisible: false })}
				/>
			)}
		</>
	);
}

function createStyleSheet({ spacing }) {
	return StyleSheet.create({
		header: { gap: spacing.md },
	});
}
