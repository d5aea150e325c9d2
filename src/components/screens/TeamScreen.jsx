import { useState } from "react";

import { useTeamQuery } from "../../hooks/useTeams";
import LeaveTeamDialog from "../team/LeaveTeamDialog";
import SingleMemberOverview from "../team/SingleMemberOverview";
import TeamOverview from "../team/TeamOverview";
import TeamSkeleton from "../team/TeamSkeleton";
import Button from "../ui/Button";
import EmptyStateView from "../ui/EmptyStateView";
import QueryBoundary from "../ui/QueryBoundary";
import Screen from "../ui/Screen";
import StatusGlow from "../ui/StatusGlow";

export default function TeamScreen({ navigation, route }) {
	const { teamId } = route.params;
	const teamQuery = useTeamQuery(teamId);
	const [isLeaveDialogVisible, setIsLeaveDialogVisible] = useState(false);
	const team = teamQuery.data;
	// The cached team outlives the membership, so this error takes precedence over it.
	const isNotFound = teamQuery.error?.code === "not_found";
	const isMember = Boolean(team) && !isNotFound;
	const hasColleagues = isMember && team.memberCount > 1;

	const leaveButton = (
		<Button
			variant="dangerText"
			size="small"
			label="Leave"
			requiresConnection
			onPress={() => setIsLeaveDialogVisible(true)}
		/>
	);
	const startRunButton = (
		<Button
			icon="walk"
			label="Start a run"
			requiresConnection
			onPress={() => navigation.navigate("StartRun", { teamId })}
		/>
	);

	return (
		<>
			<Screen
				isScrollable={!isMember}
				background={isMember && <StatusGlow tone="info" />}
				headerAction={isMember && leaveButton}
				footer={hasColleagues && startRunButton}
			>
				{isNotFound ? (
					<EmptyStateView
						illustration="locked"
						title={team ? `You're no longer in ${team.name}` : "You're not in this team"}
						message="To join, ask a member for its code."
						actionLabel="See your teams"
						onAction={() => navigation.popTo("CustomerTabs", { screen: "Teams" })}
					/>
				) : (
					<QueryBoundary query={teamQuery} skeleton={<TeamSkeleton />}>
						{() =>
							hasColleagues ? (
								<TeamOverview key={teamId} team={team} />
							) : (
								<SingleMemberOverview team={team} />
							)
						}
					</QueryBoundary>
				)}
			</Screen>
			{/* Stays mounted after `not_found`, which can arrive before the request to leave resolves. */}
			{team && (
				<LeaveTeamDialog
					team={team}
					isVisible={isLeaveDialogVisible}
					onClose={() => setIsLeaveDialogVisible(false)}
				/>
			)}
		</>
	);
}
