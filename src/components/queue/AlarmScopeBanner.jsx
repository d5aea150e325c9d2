import { useNavigation } from "@react-navigation/native";

import { useMerchantRestaurantsQuery } from "../../hooks/useMerchantRestaurants";
import Banner from "../ui/Banner";

/**
 * Tells staff of several approved restaurants that the alarm covers only restaurant.
 *
 * @param {{restaurant: import("../../services/api/schema").MerchantRestaurantResponse}} props
 */
export default function AlarmScopeBanner({ restaurant }) {
	const navigation = useNavigation();
	const { data: restaurants = [] } = useMerchantRestaurantsQuery();

	if (!restaurants.some(({ id, status }) => id !== restaurant.id && status === "approved")) {
		return null;
	}
	return (
		<Banner
			tone="neutral"
			icon="volume-medium"
			message="The alarm rings for this restaurant only, not for your others."
			actionLabel="Switch"
			onAction={() => navigation.navigate("MerchantSettings")}
		/>
	);
}
