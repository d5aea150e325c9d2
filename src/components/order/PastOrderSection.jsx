import { useNavigation } from "@react-navigation/native";

import { formatOrderDate } from "../../utils/orderStatus";
import Button from "../ui/Button";
import ListCard from "../ui/ListCard";
import ListRow from "../ui/ListRow";
import ReorderButton from "./ReorderButton";
import RestaurantThumbnail from "./RestaurantThumbnail";

/**
 * Reorder and the restaurant's link for an inactive order. A refused order also links to Home.
 *
 * @param {object} props
 * @param {import("../../services/api/schema").OrderResponse} props.order
 * @param {number} props.now Epoch milliseconds.
 */
export default function PastOrderSection({ order, now }) {
	const navigation = useNavigation();
	const { restaurant, rejectionCause } = order;
	const isRefused = rejectionCause === "staff" || rejectionCause === "timeout";

	return (
		<>
			{isRefused && (
				<Button
					label="Find another place"
					onPress={() => navigation.popTo("CustomerTabs", { screen: "Home" })}
				/>
			)}
			<ReorderButton order={order} variant={isRefused ? "secondary" : "primary"} />
			<ListCard>
				<ListRow
					title={restaurant.name}
					subtitle={`${formatOrderDate(order, now)}\n${restaurant.address}`}
					leading={<RestaurantThumbnail restaurant={restaurant} />}
					onPress={() => navigation.navigate("Restaurant", { restaurantId: restaurant.id })}
				/>
			</ListCard>
		</>
	);
}
