import { isRunFinished } from "../../utils/runSummary";
import PastRunCard from "../run/PastRunCard";
import RunCard from "../run/RunCard";

/** @param {{run: import("../../services/api/schema").RunSummary}} props */
export default function TeamRunCard({ run }) {
	return isRunFinished(run) ? <PastRunCard run={run} /> : <RunCard run={run} />;
}
