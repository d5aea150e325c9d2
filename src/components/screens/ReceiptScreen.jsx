import { useOrderQuery } from "../../hooks/useOrders";
import ReceiptActions from "../receipt/ReceiptActions";
import ReceiptTicket from "../receipt/ReceiptTicket";
import EmptyStateView from "../ui/EmptyStateView";
import QueryBoundary from "../ui/QueryBoundary";
import Screen from "../ui/Screen";
import Skeleton from "../ui/Skeleton";

export default function ReceiptScreen({ navigation, route }) {
	const { orderId } = route.params;
	const orderQuery = useOrderQuery(orderId);
	const hasReceipt = Boolean(orderQuery.data?.acceptedAt);

	return (
		<Screen title="Receipt" footer={hasReceipt && <ReceiptActions orderId={orderId} />}>
			<QueryBoundary query={orderQuery} skeleton={<Skeleton height={500} radius="card" />}>
				{(order) =>
					hasReceipt ? (
						<ReceiptTicket order={order} />
					) : (
						<EmptyStateView
							illustration="receipt"
							title="No receipt for this order"
							message="You're only charged, and get a receipt, once an order is accepted."
							actionLabel="View the order"
							onAction={() => navigation.popTo("OrderStatus", { orderId })}
						/>
					)
				}
			</QueryBoundary>
		</Screen>
	);
}
