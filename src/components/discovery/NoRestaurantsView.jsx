import { useAnnouncement } from "../../hooks/useAnnouncement";
import { formatDistance } from "../../utils/distance";
import {
	CLEARED_ATTRIBUTE_FILTERS,
	getEmptyResultMessage,
	hasAttributeFilter,
	WIDE_RADIUS_METERS,
} from "../../utils/restaurantFilters";
import EmptyStateView from "../ui/EmptyStateView";

/**
 * The empty result, with the smallest change that can fill it: the radius, the other filters, the
 * search text, the address.
 *
 * @param {object} props
 * @param {import("../../hooks/useSelectedPlace").SelectedPlace} props.place
 * @param {import("../../utils/restaurantFilters").RestaurantFilters} props.filters
 * @param {(changes: object) => void} props.onFiltersChange
 * @param {() => void} [props.onClearText] Required if `filters.q` is set.
 * @param {() => void} props.onChangeAddress
 */
export default function NoRestaurantsView({
	place,
	filters,
	onFiltersChange,
	onClearText,
	onChangeAddress,
}) {
	const message = getEmptyResultMessage(filters, place);
	useAnnouncement(message);

	if (filters.radius < WIDE_RADIUS_METERS) {
		return (
			<EmptyStateView
				illustration="magnifying-glass-tilted-left"
				title={"No places match —\nwiden the area"}
				message={message}
				actionLabel={`Search within ${formatDistance(WIDE_RADIUS_METERS)}`}
				onAction={() => onFiltersChange({ radius: WIDE_RADIUS_METERS })}
			/>
		);
	}
	if (hasAttributeFilter(filters)) {
		return (
			<EmptyStateView
				illustration={filters.favoritesOnly ? "red-heart" : "fork-and-knife-with-plate"}
				title={filters.favoritesOnly ? "Tap a heart to save a place" : "Fancy something else?"}
				message={message}
				actionLabel="Clear filters"
				onAction={() => onFiltersChange(CLEARED_ATTRIBUTE_FILTERS)}
			/>
		);
	}
	if (filters.q) {
		return (
			<EmptyStateView
				illustration="fork-and-knife-with-plate"
				title="Fancy something else?"
				message={message}
				actionLabel="Start a new search"
				onAction={onClearText}
			/>
		);
	}
	return (
		<EmptyStateView
			illustration="world-map"
			title="We're not here yet"
			message={message}
			actionLabel="Change address"
			onAction={onChangeAddress}
		/>
	);
}
