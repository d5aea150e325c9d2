import { useDeferredValue, useMemo, useState } from "react";
import { StyleSheet } from "react-native";

import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useIsKeyboardVisible } from "../../hooks/useIsKeyboardVisible";
import { useThemedStyles } from "../../hooks/useThemedStyles";
import { listDietaryTags, searchMenu } from "../../utils/menuSearch";
import CartBar from "../restaurant/CartBar";
import RunCartBanner from "../run/RunCartBanner";
import SearchHeader from "../search/SearchHeader";
import EmptyStateView from "../ui/EmptyStateView";
import Screen from "../ui/Screen";
import DietaryFilter from "./DietaryFilter";
import MenuSearchResults from "./MenuSearchResults";

const EMPTY_FILTERS = { text: "", dietaryTags: [] };
const NO_MATCH_TITLE = "No dishes match";

/**
 * @param {object} props
 * @param {import("../../services/api/schema").RestaurantResponse} props.restaurant
 * @param {import("../../services/api/schema").MenuItemResponse[]} props.menuItems
 */
export default function MenuSearch({ restaurant, menuItems }) {
	const styles = useThemedStyles(createStyleSheet);
	const isKeyboardVisible = useIsKeyboardVisible();
	const [filters, setFilters] = useState(EMPTY_FILTERS);
	const deferredFilters = useDeferredValue(filters);
	const matches = useMemo(
		() => searchMenu(menuItems, deferredFilters),
		[menuItems, deferredFilters],
	);
	useAnnouncement(matches.length === 0 ? NO_MATCH_TITLE : null);

	return (
		<Screen headerVariant="none" isScrollable={false}>
			<SearchHeader
				label="Search the menu"
				placeholder={`Search ${restaurant.name}`}
				value={filters.text}
				onChangeText={(text) => setFilters({ ...filters, text })}
			/>
			<RunCartBanner restaurantId={restaurant.id} style={styles.banner} />
			<DietaryFilter
				tags={listDietaryTags(menuItems)}
				selectedTags={filters.dietaryTags}
				onChange={(dietaryTags) => setFilters({ ...filters, dietaryTags })}
			/>
			<MenuSearchResults
				restaurant={restaurant}
				menuItems={matches}
				emptyState={
					<EmptyStateView
						illustration="magnifying-glass-tilted-left"
						title={NO_MATCH_TITLE}
						message="Try another word, or fewer filters."
						actionLabel="Show the whole menu"
						onAction={() => setFilters(EMPTY_FILTERS)}
					/>
				}
			/>
			{!isKeyboardVisible && <CartBar restaurantId={restaurant.id} />}
		</Screen>
	);
}

function createStyleSheet({ spacing }) {
	return StyleSheet.create({
		banner: { marginHorizontal: spacing.page, marginVertical: spacing.xs },
	});
}
