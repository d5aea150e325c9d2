import { useState } from "react";

import { useTeamQuery } from "../../hooks/useTeams";
import LeaveTeamDialog from "../team/LeaveTeamDialog";
import ScreenSkeleton from "../team/ScreenSkeleton";
import TeamOverview from "../team/TeamOverview";
import Button from "../ui/Button";
import EmptyStateView from "../ui/EmptyStateView";
import QueryBoundary from "../ui/QueryBoundary";
import Screen from "../ui/Screen";

export default function TeamScreen({ navigation, route }) {
	const { teamId } = route.params;
	const teamQuery = useTeamQuery(teamId);
	const [isLeaveDialogVisible, setIsLeaveDialogVisible] = useState(false);
	const team = teamQuery.data;
	// The cached team outlives the membership, so this error takes precedence over it.
	const isNotFound = teamQuery.error?.code === "not_found";
	const isMember = Boolean(team) && !isNotFound;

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
		<Screen
			title="Team"
			isScrollable={false}
			headerAction={isMember && leaveButton}
			footer={isMember && startRunButton}
		>
			{isNotFound ? (
				<EmptyStateView
					illustration="locked"
					title={team ? `You're no longer in ${team.name}` : "You're not in this team"}
					message="To join, ask someone in the team for its code."
					actionLabel="See your teams"
					onAction={() => navigation.popTo("CustomerTabs", { screen: "Teams" })}
				/>
			) : (
				<QueryBoundary query={teamQuery} skeleton={<ScreenSkeleton />}>
					{() => <TeamOverview key={teamId} team={team} />}
				</QueryBoundary>
			)}
			{/* Stays mounted after `not_found`, which can arrive before the request to leave resolves. */}
			{team && (
				<LeaveTeamDialog
					team={team}
					isVisible={isLeaveDialogVisible}
					onClose={() => setIsLeaveDialogVisible(false)}
				/>
			)}
		</Screen>
	);
}
