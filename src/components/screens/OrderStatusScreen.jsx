import { useNavigation } from "@react-navigation/native";

import { useNow } from "../../hooks/useNow";
import { useOrderQuery } from "../../hooks/useOrders";
import {
	formatOrderDate,
	getOrderStatus,
	STATUS_UPDATE_INTERVAL_MS,
} from "../../utils/orderStatus";
import CancelOrderAction from "../order/CancelOrderAction";
import OrderDetails from "../order/OrderDetails";
import OrderRunSection from "../order/OrderRunSection";
import OrderStatusSkeleton from "../order/OrderStatusSkeleton";
import OrderTimeline from "../order/OrderTimeline";
import PastOrderActions from "../order/PastOrderActions";
import PickupSection from "../order/PickupSection";
import StatusHeadline from "../order/StatusHeadline";
import RestaurantCoverCard from "../restaurant/RestaurantCoverCard";
import OrderStampCard from "../rewards/OrderStampCard";
import Button from "../ui/Button";
import QueryBoundary from "../ui/QueryBoundary";
import Screen from "../ui/Screen";
import StatusGlow from "../ui/StatusGlow";

export default function OrderStatusScreen({ route }) {
	const { orderId } = route.params;
	const orderQuery = useOrderQuery(orderId);
	const now = useNow(STATUS_UPDATE_INTERVAL_MS);
	const status = orderQuery.data && getOrderStatus(orderQuery.data, now);

	return (
		// A push can change orderId on the open screen; the key resets its scroll offset and dialog.
		<Screen
			key={orderId}
			headerAction={orderQuery.data && <HeaderActions order={orderQuery.data} />}
			background={status && <StatusGlow tone={status.tone} />}
			footer={orderQuery.data?.isActive === false && <PastOrderActions order={orderQuery.data} />}
		>
			<QueryBoundary query={orderQuery} skeleton={<OrderStatusSkeleton />}>
				{(order) => <OrderStatusContent order={order} status={status} now={now} />}
			</QueryBoundary>
		</Screen>
	);
}

function HeaderActions({ order }) {
	const navigation = useNavigation();

	return (
		<>
			<CancelOrderAction order={order} />
			{order.acceptedAt !== null && (
				<Button
					label="Receipt"
					variant="text"
					size="small"
					onPress={() => navigation.navigate("Receipt", { orderId: order.id })}
				/>
			)}
		</>
	);
}

function OrderStatusContent({ order, status, now }) {
	const navigation = useNavigation();
	const isAwaitingPickup = order.isActive && order.state !== "pending_payment";
	const hasTimeline = isAwaitingPickup || order.acceptedAt !== null;

	return (
		<>
			<StatusHeadline headline={status.headline} message={status.message} />
			{hasTimeline && <OrderTimeline order={order} tone={status.tone} />}
			{order.runId && <OrderRunSection order={order} isAwaitingPickup={isAwaitingPickup} />}
			{!order.runId && isAwaitingPickup && <PickupSection order={order} now={now} />}
			<OrderStampCard order={order} />
			{!order.isActive && (
				<RestaurantCoverCard
					restaurant={order.restaurant}
					title={order.restaurant.name}
					subtitle={formatOrderDate(order, now)}
					onPress={() => navigation.navigate("Restaurant", { restaurantId: order.restaurantId })}
				/>
			)}
			<OrderDetails order={order} />
		</>
	);
}
