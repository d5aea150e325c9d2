import { StyleSheet, View } from "react-native";

import { getCuisine } from "../../constants/cuisines";
import { useServices } from "../../hooks/useServices";
import { useThemedStyles } from "../../hooks/useThemedStyles";
import { getOpeningStatus } from "../../utils/openingStatus";
import { toZonedMoment } from "../../utils/time";
import BottomSheet from "../modals/BottomSheet";
import Divider from "../ui/Divider";
import ListRow from "../ui/ListRow";
import WeeklyHours from "./WeeklyHours";

/**
 * The restaurant's map, address and weekly hours.
 *
 * @param {object} props
 * @param {import("../../services/api/schema").RestaurantResponse} props.restaurant
 * @param {number} props.now Epoch milliseconds.
 * @param {boolean} props.isVisible
 * @param {() => void} props.onClose
 */
export default function RestaurantInfoSheet({ restaurant, now, isVisible, onClose }) {
	const { MapView } = useServices();
	const styles = useThemedStyles(createStyleSheet);
	const { id, name, lat, lng, cuisines, address, pickupInstructions, hours, timeZone } = restaurant;
	const marker = { id, lat, lng, label: name, illustration: getCuisine(cuisines[0]).illustration };

	return (
		<BottomSheet title={name} isVisible={isVisible} onClose={onClose}>
			<MapView markers={[marker]} isInteractive={false} style={styles.map} />
			<View>
				<ListRow icon="location-outline" title={address} subtitle={pickupInstructions} />
				<Divider />
				<ListRow icon="time-outline" title={getOpeningStatus(restaurant, now).label} />
				<WeeklyHours hours={hours} currentDay={toZonedMoment(now, timeZone).isoWeekday()} />
			</View>
		</BottomSheet>
	);
}

function createStyleSheet({ radii }) {
	return StyleSheet.create({
		map: { height: 150, borderRadius: radii.card, overflow: "hidden" },
	});
}
