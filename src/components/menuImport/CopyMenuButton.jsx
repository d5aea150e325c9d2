import { useState } from "react";

import { useMerchantRestaurantsQuery } from "../../hooks/useMerchantRestaurants";
import Button from "../ui/Button";
import CopyMenuSheet from "./CopyMenuSheet";

/**
 * Copies another restaurant's menu into `restaurant`. Renders nothing unless the user owns both.
 * @param {{restaurant: import("../../services/api/schema").MerchantRestaurantResponse}} props
 */
export default function CopyMenuButton({ restaurant }) {
	const { data: restaurants = [] } = useMerchantRestaurantsQuery();
	const [isSheetVisible, setIsSheetVisible] = useState(false);
	const sourceRestaurants = restaurants.filter(
		({ id, isOwner }) => isOwner && id !== restaurant.id,
	);

	if (!restaurant.isOwner || sourceRestaurants.length === 0) {
		return null;
	}
	return (
		<>
			<Button
				variant="secondary"
				icon="copy-outline"
				label="Copy another menu"
				onPress={() => setIsSheetVisible(true)}
			/>
			<CopyMenuSheet
				isVisible={isSheetVisible}
				restaurant={restaurant}
				sourceRestaurants={sourceRestaurants}
				onClose={() => setIsSheetVisible(false)}
			/>
		</>
	);
}
