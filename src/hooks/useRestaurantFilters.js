import { useState } from "react";

import { DEFAULT_RADIUS_METERS } from "../utils/restaurantFilters";

/** Returns `[filters, updateFilters]`. `updateFilters` merges its argument into `filters`. */
export function useRestaurantFilters() {
	const [filters, setFilters] = useState({ radius: DEFAULT_RADIUS_METERS });

	function updateFilters(changes) {
		setFilters((previousFilters) => ({ ...previousFilters, ...changes }));
	}

	return [filters, updateFilters];
}
