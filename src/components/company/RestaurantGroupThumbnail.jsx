import { useRestaurantQuery } from "../../hooks/useRestaurants";
import RestaurantThumbnail from "../restaurant/RestaurantThumbnail";

/**
 * Loads the restaurant, because the spend report has neither its photo nor its cuisine.
 * @param {{group: import("../../services/api/schema").SpendGroup}} props
 */
export default function RestaurantGroupThumbnail({ group }) {
	const { data: restaurant } = useRestaurantQuery(group.id);

	return <RestaurantThumbnail restaurant={restaurant ?? { name: group.name, cuisines: [] }} />;
}
