import { getCuisine } from "../../constants/cuisines";
import { formatDistance } from "../../utils/distance";
import EmptyStateView from "../ui/EmptyStateView";
import { WIDE_RADIUS_METERS } from "./searchRadius";

/**
 * The empty result, with the smallest change that can fill it: the radius, the cuisine, the address.
 *
 * @param {object} props
 * @param {"home" | "work"} props.placeKind
 * @param {number} props.radiusMeters
 * @param {string} [props.cuisineId]
 * @param {(radiusMeters: number) => void} props.onRadiusChange
 * @param {() => void} props.onClearCuisine
 * @param {() => void} props.onChangeAddress
 */
export default function NoRestaurantsView({
	placeKind,
	radiusMeters,
	cuisineId,
	onRadiusChange,
	onClearCuisine,
	onChangeAddress,
}) {
	const area = `within ${formatDistance(radiusMeters)} of ${placeKind}`;
	const message = cuisineId
		? `We found nothing for “${getCuisine(cuisineId).label}” ${area}.`
		: `We found nothing ${area}.`;

	if (radiusMeters < WIDE_RADIUS_METERS) {
		return (
			<EmptyStateView
				illustration="magnifying-glass-tilted-left"
				title={"No places match —\nwiden the area"}
				message={message}
				actionLabel={`Search within ${formatDistance(WIDE_RADIUS_METERS)}`}
				onAction={() => onRadiusChange(WIDE_RADIUS_METERS)}
			/>
		);
	}
	if (cuisineId) {
		return (
			<EmptyStateView
				illustration={getCuisine(cuisineId).illustration}
				title="Fancy something else?"
				message={message}
				actionLabel="Show all cuisines"
				onAction={onClearCuisine}
			/>
		);
	}
	return (
		<EmptyStateView
			illustration="world-map"
			title="We're not in this area yet"
			message={message}
			actionLabel="Change address"
			onAction={onChangeAddress}
		/>
	);
}
