import { useMutation, useQuery } from "@tanstack/react-query";

import { findNearestAddress } from "../services/api/places";
import { openLocationSettings } from "../services/appSettings";
import { usePreferencesStore } from "../stores/usePreferencesStore";
import { showToast } from "../stores/useToastStore";
import { calculateDistanceMeters } from "../utils/distance";
import { useIsOffline } from "./useIsOffline";
import { useServices } from "./useServices";

const MIN_DISPLACEMENT_METERS = 75;

const FAILURE_TOASTS = {
	location_refused: {
		title: "Location is off for Swingby",
		message: "We'll use your saved places. Tap to allow it in Settings.",
		onPress: openLocationSettings,
	},
	location_unavailable: {
		title: "We couldn't find where you are",
		message: "We'll use your saved places for now.",
	},
};

/**
 * Resolves to the device's position as a geocode result, whose `address` is "" if none is found.
 * `error.code` is `location_refused` or `location_unavailable`.
 */
export function useCurrentAddressMutation() {
	const { apiClient, locationService } = useServices();
	return useMutation({
		async mutationFn() {
			const position = await locationService.getCurrentPosition();
			// The position is usable without an address.
			const nearestResult = await findNearestAddress(apiClient, position).catch(() => undefined);
			return { ...position, address: nearestResult?.address ?? "", precision: "address" };
		},
	});
}

/**
 * Reads the device's position while `isCurrentLocationSelected` is true. A failure resets that
 * preference, because an automatic refetch would repeat the system's permission prompt.
 */
export function useCurrentPositionQuery() {
	const { locationService } = useServices();
	const isOffline = useIsOffline();
	const isSelected = usePreferencesStore((state) => state.isCurrentLocationSelected);
	const setIsSelected = usePreferencesStore((state) => state.setIsCurrentLocationSelected);
	return useQuery({
		queryKey: ["currentPosition"],
		async queryFn() {
			try {
				return await locationService.getCurrentPosition();
			} catch (error) {
				setIsSelected(false);
				showToast(FAILURE_TOASTS[error.code] ?? FAILURE_TOASTS.location_unavailable);
				throw error;
			}
		},
		// While offline, a new position would replace a cached restaurant list with an error.
		enabled: isSelected && !isOffline,
		// Not "always": Android's permission request itself causes a focus event.
		refetchOnWindowFocus: true,
		structuralSharing: filterPositionJitter,
	});
}

// The position is part of the restaurant list's query key, so each change reloads that list.
function filterPositionJitter(previousPosition, position) {
	const isUnchanged =
		previousPosition &&
		calculateDistanceMeters(previousPosition, position) < MIN_DISPLACEMENT_METERS;
	return isUnchanged ? previousPosition : position;
}
