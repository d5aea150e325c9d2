import { useAccountQuery } from "../../hooks/useAccount";
import { useFormatPrice } from "../../hooks/useFormatPrice";
import { formatShortName } from "../../utils/formatShortName";
import { formatItemCount } from "../../utils/orderLines";
import { formatPaymentStatus } from "../../utils/orderStatus";
import PickupLocationCard from "./PickupLocationCard";
import PickupTicket from "./PickupTicket";
import PushPermissionCard from "./PushPermissionCard";

/**
 * The code and the location for collecting an active order.
 *
 * @param {{order: import("../../services/api/schema").OrderResponse}} props
 */
export default function PickupSection({ order }) {
	const { displayName } = useAccountQuery().data;
	const formatPrice = useFormatPrice();

	return (
		<>
			<PickupTicket
				code={order.pickupCode}
				label={`${formatShortName(displayName)} · ${formatItemCount(order.lines)}`}
				trailingLabel={formatPaymentStatus(order, formatPrice)}
			/>
			{order.state !== "ready" && <PushPermissionCard />}
			<PickupLocationCard restaurant={order.restaurant} />
		</>
	);
}
