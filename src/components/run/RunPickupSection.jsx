import { useNow } from "../../hooks/useNow";
import { useSavedPlacesQuery } from "../../hooks/usePlaces";
import { findWalkingOrigin } from "../../utils/findWalkingOrigin";
import { formatShortName } from "../../utils/formatShortName";
import { getDepartureMessage } from "../../utils/getDepartureMessage";
import { STATUS_UPDATE_INTERVAL_MS } from "../../utils/orderStatus";
import { formatPaidOrderCount } from "../../utils/runParticipants";
import { toCombinedOrder } from "../../utils/runStatus";
import PickupLocationCard from "../order/PickupLocationCard";
import PickupTicket from "../order/PickupTicket";
import Banner from "../ui/Banner";
import RunOrderChecklist from "./RunOrderChecklist";

/**
 * What the runner needs to collect a run.
 *
 * @param {object} props
 * @param {import("../../services/api/schema").RunResponse} props.run
 */
export default function RunPickupSection({ run }) {
	const now = useNow(STATUS_UPDATE_INTERVAL_MS);
	const origin = findWalkingOrigin(useSavedPlacesQuery().data, run.restaurant);
	const departureMessage = getDepartureMessage(toCombinedOrder(run), origin, now);

	return (
		<>
			{departureMessage && <Banner icon="walk" message={departureMessage} />}
			<PickupTicket
				code={run.pickupCode}
				label={run.runnerName ? formatShortName(run.runnerName) : "Team run"}
				trailingLabel={formatPaidOrderCount(run)}
			/>
			<RunOrderChecklist run={run} />
			<PickupLocationCard restaurant={run.restaurant} origin={origin} />
		</>
	);
}
