import { useNavigation } from "@react-navigation/native";

import CancelOrderAction from "../order/CancelOrderAction";
import OrderDetails from "../order/OrderDetails";
import OrderStampCard from "../rewards/OrderStampCard";
import Button from "../ui/Button";

/**
 * The user's order in a run, with the amounts that teammates don't see.
 *
 * @param {{order: import("../../services/api/schema").OrderResponse}} props
 */
export default function OwnRunOrder({ order }) {
	const navigation = useNavigation();

	return (
		<>
			<OrderDetails order={order} />
			<OrderStampCard order={order} />
			{order.acceptedAt && (
				<Button
					label="Receipt"
					variant="text"
					onPress={() => navigation.navigate("Receipt", { orderId: order.id })}
				/>
			)}
			{/* The key keeps a confirmed cancellation from reopening the dialog for the next order. */}
			<CancelOrderAction key={order.id} order={order} />
		</>
	);
}
