import { useRunQuery } from "../../hooks/useRuns";
import ClosedRunView from "../run/ClosedRunView";
import OpenRunView from "../run/OpenRunView";
import RunDetailSkeleton from "../run/RunDetailSkeleton";
import EmptyStateView from "../ui/EmptyStateView";
import QueryBoundary from "../ui/QueryBoundary";
import Screen from "../ui/Screen";

export default function RunDetailScreen({ navigation, route }) {
	const runQuery = useRunQuery(route.params.runId);
	const run = runQuery.data;
	// The cached run outlives the membership, so this error takes precedence over it.
	const isNotFound = runQuery.error?.code === "not_found";

	if (!run || isNotFound) {
		return (
			<Screen title="Team run">
				{isNotFound ? (
					<EmptyStateView
						illustration="locked"
						title="Only its team can see this run"
						message="Ask the sender for the team's code."
						actionLabel="Join with a code"
						onAction={() => navigation.replace("JoinTeam")}
					/>
				) : (
					<QueryBoundary query={runQuery} skeleton={<RunDetailSkeleton />} />
				)}
			</Screen>
		);
	}
	const RunView = run.state === "open" ? OpenRunView : ClosedRunView;
	// A push can change runId on the open screen; the key resets its scroll offset and dialogs.
	return <RunView key={run.id} run={run} title={`${run.teamName ?? "Team"} run`} />;
}
