import { StyleSheet } from "react-native";

import { useNow } from "../../hooks/useNow";
import { useSavedPlacesQuery } from "../../hooks/usePlaces";
import { useThemedStyles } from "../../hooks/useThemedStyles";
import { useCartStore } from "../../stores/useCartStore";
import { findWalkingOrigin } from "../../utils/findWalkingOrigin";
import { splitAddress } from "../../utils/geocodeResults";
import { getOpeningStatus } from "../../utils/openingStatus";
import { formatPickupTime } from "../../utils/pickupSlots";
import { MINUTE_MS } from "../../utils/time";
import Badge from "../ui/Badge";
import Card from "../ui/Card";
import ListRow from "../ui/ListRow";
import SegmentedControl from "../ui/SegmentedControl";

/**
 * Where and when the order is collected.
 *
 * @param {object} props
 * @param {import("../../services/api/schema").RestaurantResponse} props.restaurant
 * @param {string | null} props.asapPickupAt The quoted time of an ASAP order.
 * @param {() => void} props.onChooseTime
 */
export default function PickupCard({ restaurant, asapPickupAt, onChooseTime }) {
	const styles = useThemedStyles(createStyleSheet);
	const { pickupAt, setPickupAt } = useCartStore();
	const origin = findWalkingOrigin(useSavedPlacesQuery().data, restaurant);
	const now = useNow(MINUTE_MS);
	const { firstLine: street } = splitAddress(restaurant.address);
	const formatInstant = (instant) => formatPickupTime(instant, restaurant.timeZone, now);

	return (
		<Card style={styles.card}>
			<ListRow
				icon="storefront-outline"
				title={restaurant.name}
				subtitle={
					origin ? `${street} · ${origin.walkingMinutes} min walk from ${origin.label}` : street
				}
			/>
			{restaurant.unavailableReason ? (
				<Badge
					icon="time-outline"
					label={getOpeningStatus(restaurant, now).label}
					style={styles.status}
				/>
			) : null}
			<SegmentedControl
				label="Pickup time"
				options={[
					{ value: "asap", label: asapPickupAt ? `ASAP · ${formatInstant(asapPickupAt)}` : "ASAP" },
					{ value: "slot", label: pickupAt ? formatInstant(pickupAt) : "Choose a time" },
				]}
				value={pickupAt ? "slot" : "asap"}
				onChange={(value) => (value === "asap" ? setPickupAt(null) : onChooseTime())}
			/>
		</Card>
	);
}

function createStyleSheet({ spacing }) {
	return StyleSheet.create({
		card: { paddingTop: spacing.xs },
		status: { marginBottom: spacing.md },
	});
}
