import { useRunQuery } from "../../hooks/useRuns";
import { isUserInvolved } from "../../utils/runSummary";
import RunCard from "../run/RunCard";

/**
 * A RunCard that keeps the offline copy of the user's own run current, so that its pickup code and
 * orders are stored even if RunDetail is not open when the run is sent.
 *
 * @param {{run: import("../../services/api/schema").RunSummary}} props
 */
export default function ActiveRunCard({ run }) {
	useRunQuery(isUserInvolved(run) ? run.id : null);

	return <RunCard run={run} />;
}
