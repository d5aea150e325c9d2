import { useMemo, useState } from "react";

import { createPopularSection, groupByCategory } from "../utils/menuLayout";

// Shorter than the time that a user needs to see a row and press it.
const MAX_PREPEND_DELAY_MS = 300;

/**
 * Returns the categories and the Popular section. No row moves once it can be pressed: a late
 * ranking is appended instead of prepended, and a refetched ranking applies at the next mount.
 *
 * @param {import("../services/api/schema").MenuItemResponse[]} menuItems
 * @param {import("@tanstack/react-query").UseQueryResult<string[]>} popularItemIdsQuery
 */
export function useMenuSections(menuItems, { data: itemIds, dataUpdatedAt }) {
	const [mountedAt] = useState(Date.now);
	const [ranking, setRanking] = useState(null);

	if (!ranking && itemIds?.length > 0) {
		setRanking({ itemIds, isLate: dataUpdatedAt - mountedAt > MAX_PREPEND_DELAY_MS });
	}

	return useMemo(() => {
		const categories = groupByCategory(menuItems);
		const popularSection = ranking && createPopularSection(menuItems, ranking.itemIds);
		if (!popularSection) {
			return categories;
		}
		return ranking.isLate ? [...categories, popularSection] : [popularSection, ...categories];
	}, [menuItems, ranking]);
}
