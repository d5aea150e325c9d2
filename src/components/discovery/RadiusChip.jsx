import { formatDistance } from "../../utils/distance";
import { DEFAULT_RADIUS_METERS, WIDE_RADIUS_METERS } from "../../utils/restaurantFilters";
import Chip from "../ui/Chip";

/**
 * Shows the search radius, and toggles it between the default and the wide one.
 *
 * @param {object} props
 * @param {number} props.radiusMeters
 * @param {(radiusMeters: number) => void} props.onChange
 */
export default function RadiusChip({ radiusMeters, onChange }) {
	const isWide = radiusMeters === WIDE_RADIUS_METERS;

	return (
		<Chip
			role="button"
			label={`Within ${formatDistance(radiusMeters)}`}
			isSelected={isWide}
			onPress={() => onChange(isWide ? DEFAULT_RADIUS_METERS : WIDE_RADIUS_METERS)}
		/>
	);
}
