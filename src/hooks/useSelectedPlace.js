import { useNavigation } from "@react-navigation/native";

import { usePreferencesStore } from "../stores/usePreferencesStore";
import { useCurrentPositionQuery } from "./useCurrentPosition";
import { useSavedPlacesQuery } from "./usePlaces";

/**
 * @typedef {object} SelectedPlace The origin of restaurant searches.
 * @property {"home" | "work" | "current"} kind
 * @property {string} address
 * @property {number} lat
 * @property {number} lng
 */

/**
 * Returns the device's position if it is selected and known, or else the saved place of
 * `selectedPlaceKind`, or else the other one. Staff may have none.
 * @returns {SelectedPlace | undefined}
 */
export function useSelectedPlace() {
	const { data: savedPlaces } = useSavedPlacesQuery();
	const { data: position } = useCurrentPositionQuery();
	const { selectedPlaceKind, isCurrentLocationSelected } = usePreferencesStore();

	if (isCurrentLocationSelected && position) {
		return { kind: "current", address: "Current location", ...position };
	}
	return savedPlaces.find(({ kind }) => kind === selectedPlaceKind) ?? savedPlaces[0];
}

/** Returns `selectPlace(kind)` and `editPlace(kind)`. Selecting an unsaved kind opens EditPlace. */
export function usePlaceActions() {
	const navigation = useNavigation();
	const { data: savedPlaces } = useSavedPlacesQuery();
	const { setSelectedPlaceKind, setIsCurrentLocationSelected } = usePreferencesStore();

	function editPlace(kind) {
		setSelectedPlaceKind(kind);
		navigation.navigate("EditPlace", { kind });
	}

	function selectPlace(kind) {
		if (kind === "current") {
			setIsCurrentLocationSelected(true);
		} else if (savedPlaces.some((savedPlace) => savedPlace.kind === kind)) {
			setSelectedPlaceKind(kind);
		} else {
			editPlace(kind);
		}
	}

	return { selectPlace, editPlace };
}
