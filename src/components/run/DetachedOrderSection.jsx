import ActiveOrderCard from "../order/ActiveOrderCard";
import PastOrderCard from "../order/PastOrderCard";
import SectionHeader from "../ui/SectionHeader";

/**
 * Links to the runner's order that left the run to continue as an ordinary order.
 *
 * @param {object} props
 * @param {import("../../services/api/schema").OrderResponse} props.order
 * @param {number} props.now Epoch milliseconds.
 */
export default function DetachedOrderSection({ order, now }) {
	return (
		<>
			<SectionHeader title="Your order went ahead on its own" />
			{order.isActive ? (
				<ActiveOrderCard order={order} />
			) : (
				<PastOrderCard order={order} now={now} />
			)}
		</>
	);
}
