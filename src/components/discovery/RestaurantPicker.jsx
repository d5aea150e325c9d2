import { StyleSheet } from "react-native";

import { usePlaceActions, useSelectedPlace } from "../../hooks/useSelectedPlace";
import AppModal from "../modals/AppModal";
import NoPlaceView from "../places/NoPlaceView";
import Button from "../ui/Button";
import Screen from "../ui/Screen";
import RestaurantPickerList from "./RestaurantPickerList";

/**
 * A full-screen modal that searches the restaurants near the selected place.
 *
 * @param {object} props
 * @param {boolean} props.isVisible
 * @param {string} props.title
 * @param {boolean} [props.requiresAvailability] Hides closed restaurants, disables paused ones, and
 *   shows opening status and badges.
 * @param {string[]} [props.selectedIds] Enables multiple selection: the rows become checkboxes, and
 *   onSelect is called for each toggle.
 * @param {(restaurant: import("../../services/api/schema").RestaurantListItem) => void} props.onSelect
 * @param {() => void} props.onClose Also called after a single selection.
 */
export default function RestaurantPicker({
	isVisible,
	title,
	requiresAvailability = false,
	selectedIds,
	onSelect,
	onClose,
}) {
	const place = useSelectedPlace();
	const { editPlace } = usePlaceActions();

	function selectRestaurant(restaurant) {
		onSelect(restaurant);
		if (!selectedIds) {
			onClose();
		}
	}

	function addAddress() {
		onClose();
		editPlace("work");
	}

	const footer = selectedIds && (
		<Button label="Done" trailingLabel={`${selectedIds.length} chosen`} onPress={onClose} />
	);

	return (
		<AppModal isVisible={isVisible} onClose={onClose} style={styles.modal}>
			<Screen title={title} isScrollable={false} onBack={onClose} footer={footer}>
				{place ? (
					<RestaurantPickerList
						place={place}
						requiresAvailability={requiresAvailability}
						selectedIds={selectedIds}
						onSelect={selectRestaurant}
					/>
				) : (
					<NoPlaceView onAddAddress={addAddress} />
				)}
			</Screen>
		</AppModal>
	);
}

const styles = StyleSheet.create({
	modal: { margin: 0 },
});
