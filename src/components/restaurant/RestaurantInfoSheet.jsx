import { StyleSheet } from "react-native";

import { useSavedPlacesQuery } from "../../hooks/usePlaces";
import { useThemedStyles } from "../../hooks/useThemedStyles";
import { findWalkingOrigin } from "../../utils/findWalkingOrigin";
import { getOpeningStatus } from "../../utils/openingStatus";
import { toZonedMoment } from "../../utils/time";
import BottomSheet from "../modals/BottomSheet";
import PickupLocationCard from "../order/PickupLocationCard";
import AppText from "../ui/AppText";
import Banner from "../ui/Banner";
import Card from "../ui/Card";
import WeeklyHours from "./WeeklyHours";

/**
 * The restaurant's weekly hours, location and pickup instructions.
 *
 * @param {object} props
 * @param {import("../../services/api/schema").RestaurantResponse} props.restaurant
 * @param {number} props.now Epoch milliseconds.
 * @param {boolean} props.isVisible
 * @param {() => void} props.onClose
 */
export default function RestaurantInfoSheet({ restaurant, now, isVisible, onClose }) {
	const styles = useThemedStyles(createStyleSheet);
	const origin = findWalkingOrigin(useSavedPlacesQuery().data, restaurant);
	const status = getOpeningStatus(restaurant, now);
	const currentDay = toZonedMoment(now, restaurant.timeZone).isoWeekday();

	return (
		<BottomSheet title="Hours and map" isVisible={isVisible} onClose={onClose}>
			<Card>
				<AppText variant="subheading" color={status.color} style={styles.status}>
					{status.label}
				</AppText>
				<WeeklyHours hours={restaurant.hours} currentDay={currentDay} />
			</Card>
			<PickupLocationCard restaurant={restaurant} origin={origin} />
			{restaurant.pickupInstructions ? (
				<Banner tone="neutral" icon="bag-handle" message={restaurant.pickupInstructions} />
			) : null}
		</BottomSheet>
	);
}

function createStyleSheet({ spacing }) {
	return StyleSheet.create({
		status: { marginBottom: spacing.sm },
	});
}
