import { useState } from "react";

import { useOtherOwnedRestaurants } from "../../hooks/useMerchantRestaurants";
import Button from "../ui/Button";
import CopyMenuSheet from "./CopyMenuSheet";

/**
 * Copies another restaurant's menu into `restaurant`. Renders nothing unless the user owns another.
 *
 * @param {{restaurant: import("../../services/api/schema").MerchantRestaurantResponse}} props
 */
export default function CopyMenuButton({ restaurant }) {
	const sourceRestaurants = useOtherOwnedRestaurants(restaurant.id);
	const [isSheetVisible, setIsSheetVisible] = useState(false);

	if (sourceRestaurants.length === 0) {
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
				onClose={() => setIsSheetVisible(false)}
			/>
		</>
	);
}
