import { useAccountQuery } from "../hooks/useAccount";
import { useSavedPlacesQuery } from "../hooks/usePlaces";
import { selectIsSignedIn, useSessionStore } from "../stores/useSessionStore";

/**
 * Returns the stage that selects the root stack's routes.
 * @returns {"signedOut" | "loading" | "displayName" | "placesSetup" | "customer" | "staff"}
 */
export function useNavigationStage() {
	const isSignedIn = useSessionStore(selectIsSignedIn);
	const { data: account } = useAccountQuery();
	const { data: savedPlaces } = useSavedPlacesQuery();

	if (!isSignedIn) {
		return "signedOut";
	}
	if (!account || !savedPlaces) {
		return "loading";
	}
	if (!account.displayName) {
		return "displayName";
	}
	if (account.role === "staff") {
		return "staff";
	}
	return savedPlaces.length === 0 ? "placesSetup" : "customer";
}
