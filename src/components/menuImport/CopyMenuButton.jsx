import { useState } from "react";

import { useMerchantRestaurantsQuery } from "../../hooks/useMerchantRestaurants";
import Button from "../ui/Button";
import Chip from "../ui/Chip";
import CopyMenuSheet from "./CopyMenuSheet";

/**
 * Copies another restaurant's menu into `restaurant`. Renders nothing unless the user owns both.
 *
 * @param {object} props
 * @param {import("../../services/api/schema").MerchantRestaurantResponse} props.restaurant
 * @param {boolean} [props.isCompact] Renders a Chip instead of a Button.
 */
export default function CopyMenuButton({ restaurant, isCompact = false }) {
	const { data: restaurants = [] } = useMerchantRestaurantsQuery();
	const [isSheetVisible, setIsSheetVisible] = useState(false);
	const sourceRestaurants = restaurants.filter(
		({ id, isOwner }) => isOwner && id !== restaurant.id,
	);
	const buttonProps = {
		icon: "copy-outline",
		label: "Copy another menu",
		onPress: () => setIsSheetVisible(true),
	};

	if (!restaurant.isOwner || sourceRestaurants.length === 0) {
		return null;
	}
	return (
		<>
			{isCompact ? (
				<Chip role="button" {...buttonProps} />
			) : (
				<Button variant="secondary" {...buttonProps} />
			)}
			<CopyMenuSheet
				isVisible={isSheetVisible}
				restaurant={restaurant}
				sourceRestaurants={sourceRestaurants}
				onClose={() => setIsSheetVisible(false)}
			/>
		</>
	);
}
