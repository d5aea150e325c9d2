import { useOrderQuery } from "../../hooks/useOrders";
import ReceiptActions from "../receipt/ReceiptActions";
import ReceiptSkeleton from "../receipt/ReceiptSkeleton";
import ReceiptTicket from "../receipt/ReceiptTicket";
import EmptyStateView from "../ui/EmptyStateView";
import QueryBoundary from "../ui/QueryBoundary";
import Screen from "../ui/Screen";

export default function ReceiptScreen({ navigation, route }) {
	const { orderId } = route.params;
	const orderQuery = useOrderQuery(orderId);
	const hasReceipt = Boolean(orderQuery.data?.acceptedAt);

	return (
		<Screen title="Receipt" footer={hasReceipt && <ReceiptActions orderId={orderId} />}>
			<QueryBoundary query={orderQuery} skeleton={<ReceiptSkeleton />}>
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
