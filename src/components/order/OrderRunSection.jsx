import { useNavigation } from "@react-navigation/native";

import { useRunQuery } from "../../hooks/useRuns";
import { formatRunName, isUserCollector } from "../../utils/runSummary";
import DropOffRow from "../run/DropOffRow";
import ListCard from "../ui/ListCard";
import ListRow from "../ui/ListRow";
import PickupTicket from "./PickupTicket";

/**
 * Links an order to its run, and gives the runner the pickup code.
 *
 * @param {object} props
 * @param {import("../../services/api/schema").OrderResponse} props.order
 * @param {boolean} props.isAwaitingPickup
 */
export default function OrderRunSection({ order, isAwaitingPickup }) {
	const navigation = useNavigation();
	const { data: run, errorUpdateCount } = useRunQuery(order.runId);
	// Offline, the user's role may be unknown, and a runner still needs the stored code.
	const shouldShowCode = run ? isUserCollector(run) : errorUpdateCount > 0;

	return (
		<>
			<ListCard>
				<ListRow
					icon="people"
					title="Part of a team run"
					subtitle={run ? formatRunName(run) : "See how it's going"}
					onPress={() => navigation.navigate("RunDetail", { runId: order.runId }, { pop: true })}
				/>
				{run?.dropOffNote ? <DropOffRow note={run.dropOffNote} /> : null}
			</ListCard>
			{isAwaitingPickup && shouldShowCode && (
				<PickupTicket code={order.pickupCode} label="For the runner" trailingLabel="All bags" />
			)}
		</>
	);
}
