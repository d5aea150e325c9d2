import { useAccountQuery } from "../../hooks/useAccount";
import { useFormatPrice } from "../../hooks/useFormatPrice";
import { useSavedPlacesQuery } from "../../hooks/usePlaces";
import { findWalkingOrigin } from "../../utils/findWalkingOrigin";
import { formatShortName } from "../../utils/formatShortName";
import { getDepartureMessage } from "../../utils/getDepartureMessage";
import { formatItemCount } from "../../utils/orderLines";
import { formatPaymentStatus } from "../../utils/orderStatus";
import Banner from "../ui/Banner";
import PickupLocationCard from "./PickupLocationCard";
import PickupTicket from "./PickupTicket";
import PushPermissionCard from "./PushPermissionCard";

/**
 * The departure time, the code and the location for collecting an active order.
 *
 * @param {object} props
 * @param {import("../../services/api/schema").OrderResponse} props.order
 * @param {number} props.now Epoch milliseconds.
 */
export default function PickupSection({ order, now }) {
	const { displayName } = useAccountQuery().data;
	const formatPrice = useFormatPrice();
	const origin = findWalkingOrigin(useSavedPlacesQuery().data, order.restaurant);
	const departureMessage = getDepartureMessage(order, origin, now);

	return (
		<>
			{departureMessage && <Banner icon="walk" message={departureMessage} />}
			<PickupTicket
				code={order.pickupCode}
				label={`${formatShortName(displayName)} · ${formatItemCount(order.lines)}`}
				trailingLabel={formatPaymentStatus(order, formatPrice)}
			/>
			{order.state !== "ready" && <PushPermissionCard />}
			<PickupLocationCard restaurant={order.restaurant} origin={origin} />
		</>
	);
}
