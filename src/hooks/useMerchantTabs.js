import { useSyncExternalStore } from "react";

import { navigationRef } from "../services/navigation/navigationRef";

/** The root stack gains this route one render after the account gains the staff role. */
export function hasMerchantTabs() {
	return (
		navigationRef.isReady() && navigationRef.getRootState().routeNames.includes("MerchantTabs")
	);
}

export function useHasMerchantTabs() {
	return useSyncExternalStore(subscribeToNavigationState, hasMerchantTabs);
}

/** Returns true while the merchant tabs, or a screen opened from them, have the focus. */
export function useIsMerchantMode() {
	return useSyncExternalStore(subscribeToNavigationState, isMerchantMode);
}

function isMerchantMode() {
	const routes = navigationRef.isReady() ? navigationRef.getRootState().routes : [];
	const routeNames = routes.map(({ name }) => name);
	return routeNames.lastIndexOf("MerchantTabs") > routeNames.lastIndexOf("CustomerTabs");
}

function subscribeToNavigationState(listener) {
	return navigationRef.addListener("state", listener);
}
