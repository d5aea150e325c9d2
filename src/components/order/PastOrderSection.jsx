import { useNavigation } from "@react-navigation/native";

import { formatOrderDate } from "../../utils/orderStatus";
import Button from "../ui/Button";
import ListCard from "../ui/ListCard";
import ListRow from "../ui/ListRow";
import RestaurantThumbnail from "./RestaurantThumbnail";

/**
 * Links an inactive order to its restaurant and, if the restaurant refused it, to Home.
 *
 * @param {object} props
 * @param {import("../../services/api/schema").OrderResponse} props.order
 * @param {number} props.now Epoch milliseconds.
 */
export default function PastOrderSection({ order, now }) {
	const navigation = useNavigation();
	const { restaurant, rejectionCause } = order;

	return (
		<>
			{(rejectionCause === "staff" || rejectionCause === "timeout") && (
				<Button
					label="Find another place"
					onPress={() => navigation.popTo("CustomerTabs", { screen: "Home" })}
				/>
			)}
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
