import { useNavigation } from "@react-navigation/native";

import { formatParticipantLines } from "../../utils/runParticipants";
import RestaurantThumbnail from "../order/RestaurantThumbnail";
import ListCard from "../ui/ListCard";
import ListRow from "../ui/ListRow";

/**
 * Links to the runner's order that left the run to continue as an ordinary order.
 *
 * @param {{order: import("../../services/api/schema").OrderResponse}} props
 */
export default function DetachedOrderCard({ order }) {
	const navigation = useNavigation();

	return (
		<ListCard isHighlighted>
			<ListRow
				title="Your order went ahead on its own"
				subtitle={formatParticipantLines(order.lines)}
				leading={<RestaurantThumbnail restaurant={order.restaurant} />}
				onPress={() => navigation.navigate("OrderStatus", { orderId: order.id })}
			/>
		</ListCard>
	);
}
