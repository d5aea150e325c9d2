import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { getCuisine } from "../../constants/cuisines";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useServices } from "../../hooks/useServices";
import { useThemedStyles } from "../../hooks/useThemedStyles";
import { playSelectionHaptic } from "../../utils/haptics";
import SelectedRestaurantPanel from "./SelectedRestaurantPanel";

/**
 * A pin for each restaurant, and a panel for the selected one. The panel is below the map, because
 * the map provider's attribution must stay visible.
 *
 * @param {object} props
 * @param {{lat: number, lng: number}} props.origin
 * @param {import("../../services/api/schema").RestaurantListItem[]} props.restaurants At least one.
 * @param {import("react").ReactNode} [props.action] Overlays the top of the map.
 */
export default function RestaurantMap({ origin, restaurants, action }) {
	const { MapView } = useServices();
	const styles = useThemedStyles(createStyleSheet);
	const [selectedId, setSelectedId] = useState(null);
	const selectedRestaurant = restaurants.find(({ id }) => id === selectedId) ?? restaurants[0];
	useAnnouncement(selectedRestaurant.name);

	const markers = restaurants.map(({ id, lat, lng, name, cuisines }) => ({
		id,
		lat,
		lng,
		label: name,
		illustration: getCuisine(cuisines[0]).illustration,
		isSelected: id === selectedRestaurant.id,
	}));

	function selectRestaurant(restaurantId) {
		playSelectionHaptic();
		setSelectedId(restaurantId);
	}

	function moveSelection(offset) {
		const index = (restaurants.indexOf(selectedRestaurant) + offset) % restaurants.length;
		selectRestaurant(restaurants.at(index).id);
	}

	return (
		<>
			<View style={styles.map}>
				<MapView
					markers={markers}
					origin={origin}
					onMarkerPress={selectRestaurant}
					style={styles.map}
				/>
				{action ? <View style={styles.action}>{action}</View> : null}
			</View>
			<SelectedRestaurantPanel
				restaurant={selectedRestaurant}
				onMoveSelection={restaurants.length > 1 ? moveSelection : undefined}
			/>
		</>
	);
}

function createStyleSheet({ spacing }) {
	return StyleSheet.create({
		map: { flex: 1 },
		action: { position: "absolute", top: spacing.sm, alignSelf: "center" },
	});
}
