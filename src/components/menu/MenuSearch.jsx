import { useNavigation } from "@react-navigation/native";
import { useDeferredValue, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";

import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useIsKeyboardVisible } from "../../hooks/useIsKeyboardVisible";
import { useThemedStyles } from "../../hooks/useThemedStyles";
import { listDietaryTags, searchMenu } from "../../utils/menuSearch";
import CartBar from "../restaurant/CartBar";
import EmptyStateView from "../ui/EmptyStateView";
import IconButton from "../ui/IconButton";
import Screen from "../ui/Screen";
import TextField from "../ui/TextField";
import DietaryFilter from "./DietaryFilter";
import MenuSearchResults from "./MenuSearchResults";

const EMPTY_FILTERS = { text: "", dietaryTags: [] };
const MAX_TEXT_LENGTH = 100;
const NO_MATCH_TITLE = "No dishes match";

/**
 * @param {object} props
 * @param {import("../../services/api/schema").RestaurantResponse} props.restaurant
 * @param {import("../../services/api/schema").MenuItemResponse[]} props.menuItems
 */
export default function MenuSearch({ restaurant, menuItems }) {
	const navigation = useNavigation();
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
			<View style={styles.searchBar}>
				<IconButton
					icon="chevron-back"
					iconSize={24}
					label="Back"
					onPress={() => navigation.goBack()}
				/>
				<TextField
					label="Search the menu"
					placeholder={`Search ${restaurant.name}`}
					isLabelHidden
					isClearable
					icon="search"
					value={filters.text}
					onChangeText={(text) => setFilters({ ...filters, text })}
					maxLength={MAX_TEXT_LENGTH}
					autoFocus
					autoCapitalize="none"
					autoComplete="off"
					autoCorrect={false}
					returnKeyType="search"
					style={styles.field}
				/>
			</View>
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
		searchBar: {
			flexDirection: "row",
			alignItems: "center",
			paddingVertical: spacing.sm,
			paddingRight: spacing.page,
			paddingLeft: spacing.xs,
		},
		field: { flex: 1 },
	});
}
