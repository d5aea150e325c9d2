import { usePreferencesStore } from "../stores/usePreferencesStore";
import { useSavedPlacesQuery } from "./usePlaces";

/**
 * Returns the saved place of `selectedPlaceKind`, or else the other one. Staff may have neither.
 * @returns {import("../services/api/schema").SavedPlaceResponse | undefined}
 */
export function useSelectedPlace() {
	const { data: savedPlaces } = useSavedPlacesQuery();
	const selectedKind = usePreferencesStore((state) => state.selectedPlaceKind);
	return savedPlaces.find(({ kind }) => kind === selectedKind) ?? savedPlaces[0];
}
