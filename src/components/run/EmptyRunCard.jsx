import { getRunnerName } from "../../utils/runSummary";
import Illustration from "../ui/Illustration";
import ListCard from "../ui/ListCard";
import ListRow from "../ui/ListRow";

/**
 * The next step in an open run that no colleague has joined.
 *
 * @param {{run: import("../../services/api/schema").RunResponse, onShare: () => void}} props
 */
export default function EmptyRunCard({ run, onShare }) {
	return (
		<ListCard>
			{run.isRunner ? (
				<ListRow
					title="Nobody has joined yet"
					subtitle="Your team can see this run. Share the link to give them a nudge."
					leading={<Illustration name="incoming-envelope" />}
					onPress={onShare}
				/>
			) : (
				<ListRow
					accessible
					title="Be the first to join"
					subtitle={`You pay for your own food. ${getRunnerName(run)} brings it back.`}
					leading={<Illustration name="takeout-box" />}
				/>
			)}
		</ListCard>
	);
}
