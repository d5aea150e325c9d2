import { useRunQuery } from "../../hooks/useRuns";
import ClosedRunView from "../run/ClosedRunView";
import OpenRunView from "../run/OpenRunView";
import RunDetailSkeleton from "../run/RunDetailSkeleton";
import QueryBoundary from "../ui/QueryBoundary";
import Screen from "../ui/Screen";

export default function RunDetailScreen({ route }) {
	const runQuery = useRunQuery(route.params.runId);
	const run = runQuery.data;

	if (!run) {
		return (
			<Screen title="Team run">
				<QueryBoundary query={runQuery} skeleton={<RunDetailSkeleton />} />
			</Screen>
		);
	}
	const RunView = run.state === "open" ? OpenRunView : ClosedRunView;
	// A push can change runId on the open screen; the key resets its scroll offset and dialogs.
	return <RunView key={run.id} run={run} title={`${run.teamName ?? "Team"} run`} />;
}
