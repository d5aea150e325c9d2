import { useState } from "react";

import { useTeamQuery } from "../../hooks/useTeams";
import InvitePanel from "../team/InvitePanel";
import LeaveTeamDialog from "../team/LeaveTeamDialog";
import TeamHeading from "../team/TeamHeading";
import TeamOverview from "../team/TeamOverview";
import TeamSkeleton from "../team/TeamSkeleton";
import Button from "../ui/Button";
import EmptyStateView from "../ui/EmptyStateView";
import Illustration from "../ui/Illustration";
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
				isScrollable={!hasColleagues}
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
								<SingleMemberView team={team} />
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

function SingleMemberView({ team }) {
	return (
		<>
			<TeamHeading
				image={<Illustration name="party-popper" size={72} />}
				title={team.name}
				subtitle="It's just you so far. Share the code to bring your colleagues in."
			/>
			<InvitePanel team={team} />
		</>
	);
}
