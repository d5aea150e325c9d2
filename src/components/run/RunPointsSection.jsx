import { formatCount } from "../../utils/formatCount";
import Illustration from "../ui/Illustration";
import ListCard from "../ui/ListCard";
import ListRow from "../ui/ListRow";
import GivePointsCard from "./GivePointsCard";
import RunnerPointsCard from "./RunnerPointsCard";

/**
 * The points of a collected run: the runner's award, or a member's gift.
 *
 * @param {{run: import("../../services/api/schema").RunResponse}} props
 */
export default function RunPointsSection({ run }) {
	if (run.isRunner && run.runnerPoints > 0) {
		return <RunnerPointsCard points={run.runnerPoints} />;
	}
	if (run.canGivePoints) {
		return <GivePointsCard run={run} />;
	}
	if (run.givenPoints > 0) {
		return (
			<ListCard>
				<ListRow
					accessible
					title={`You gave ${formatCount(run.givenPoints, "point")}`}
					subtitle="We've passed on your thanks."
					leading={<Illustration name="red-heart" />}
				/>
			</ListCard>
		);
	}
	return null;
}
