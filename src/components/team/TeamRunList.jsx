import { useTeamRunsQuery } from "../../hooks/useRuns";
import RunCard from "../run/RunCard";
import CardListSkeleton from "../ui/CardListSkeleton";
import EmptyStateView from "../ui/EmptyStateView";
import PagedList from "../ui/PagedList";

/**
 * @param {object} props
 * @param {import("../../services/api/schema").TeamResponse} props.team
 * @param {() => void} props.onInvite
 */
export default function TeamRunList({ team, onInvite }) {
	const runsQuery = useTeamRunsQuery(team.id);
	const emptyState =
		team.memberCount === 1 ? (
			<EmptyStateView
				illustration="incoming-envelope"
				title="Bring your colleagues in"
				message="Share the team's code, and they can order whenever you head out."
				actionLabel="Invite colleagues"
				onAction={onInvite}
			/>
		) : (
			<EmptyStateView
				illustration="running-shoe"
				title="No runs yet"
				message="Heading out for food? Start a run and the team can add their orders."
			/>
		);

	return (
		<PagedList
			query={runsQuery}
			renderItem={({ item }) => <RunCard run={item} />}
			skeleton={<CardListSkeleton cardHeight={80} />}
			emptyState={emptyState}
		/>
	);
}
