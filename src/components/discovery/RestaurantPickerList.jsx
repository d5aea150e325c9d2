import { useState } from "react";
import { StyleSheet } from "react-native";

import { useNearbyRestaurantsQuery } from "../../hooks/useRestaurants";
import { useSearchText } from "../../hooks/useSearchText";
import { useThemedStyles } from "../../hooks/useThemedStyles";
import {
	getEmptyResultMessage,
	getOriginName,
	WIDE_RADIUS_METERS,
} from "../../utils/restaurantFilters";
import RestaurantThumbnail from "../restaurant/RestaurantThumbnail";
import SearchResultsSkeleton from "../search/SearchResultsSkeleton";
import Card from "../ui/Card";
import EmptyStateView from "../ui/EmptyStateView";
import PagedList from "../ui/PagedList";
import SearchField from "../ui/SearchField";
import SelectionIndicator from "../ui/SelectionIndicator";
import RestaurantBadges from "./RestaurantBadges";
import RestaurantSummary from "./RestaurantSummary";

/**
 * The search field and results of RestaurantPicker.
 *
 * @param {object} props
 * @param {import("../../hooks/useSelectedPlace").SelectedPlace} props.place
 * @param {boolean} props.requiresAvailability
 * @param {string[]} [props.selectedIds]
 * @param {(restaurant: import("../../services/api/schema").RestaurantListItem) => void} props.onSelect
 */
export default function RestaurantPickerList({
	place,
	requiresAvailability,
	selectedIds,
	onSelect,
}) {
	const styles = useThemedStyles(createStyleSheet);
	const [inputText, setInputText] = useState("");
	const searchText = useSearchText(inputText);
	const filters = {
		radius: WIDE_RADIUS_METERS,
		q: searchText || undefined,
		openNow: requiresAvailability || undefined,
	};
	const restaurantsQuery = useNearbyRestaurantsQuery({
		lat: place.lat,
		lng: place.lng,
		...filters,
	});

	function renderRestaurant({ item: restaurant }) {
		const isDisabled = requiresAvailability && restaurant.unavailableReason !== null;
		const isSelected = selectedIds?.includes(restaurant.id);
		return (
			<Card
				role={selectedIds ? "checkbox" : "button"}
				aria-checked={isSelected}
				isHighlighted={isSelected}
				isPadded={false}
				disabled={isDisabled}
				onPress={() => onSelect(restaurant)}
				style={[styles.row, isDisabled && styles.disabled]}
			>
				<RestaurantThumbnail restaurant={restaurant} />
				<RestaurantSummary
					restaurant={restaurant}
					hasOpeningStatus={requiresAvailability}
					badges={requiresAvailability && <RestaurantBadges restaurant={restaurant} isCompact />}
					style={styles.summary}
				/>
				{selectedIds && <SelectionIndicator variant="checkbox" isSelected={isSelected} />}
			</Card>
		);
	}

	return (
		<>
			<SearchField
				label={`Search near ${getOriginName(place)}`}
				value={inputText}
				onChangeText={setInputText}
				style={styles.field}
			/>
			<PagedList
				// The key resets the scroll position for each search.
				key={searchText}
				query={restaurantsQuery}
				keyboardDismissMode="on-drag"
				renderItem={renderRestaurant}
				skeleton={<SearchResultsSkeleton />}
				emptyState={
					<EmptyStateView
						illustration="magnifying-glass-tilted-left"
						title="No places found"
						message={getEmptyResultMessage(filters, place)}
						actionLabel="Clear search"
						onAction={searchText ? () => setInputText("") : undefined}
					/>
				}
			/>
		</>
	);
}

function createStyleSheet({ spacing }) {
	return StyleSheet.create({
		field: { marginHorizontal: spacing.page, marginVertical: spacing.xs },
		row: { flexDirection: "row", alignItems: "center", gap: spacing.md, padding: spacing.md },
		disabled: { opacity: 0.6 },
		summary: { flex: 1 },
	});
}
