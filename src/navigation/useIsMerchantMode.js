import { useSyncExternalStore } from "react";

import { navigationRef } from "./navigationRef";

/** Returns true while the merchant tabs, or a screen opened from them, have the focus. */
export function useIsMerchantMode() {
	return useSyncExternalStore(subscribeToNavigationState, isMerchantMode);
}

function subscribeToNavigationState(onChange) {
	return navigationRef.addListener("state", onChange);
}

function isMerchantMode() {
	const routes = navigationRef.isReady() ? navigationRef.getRootState().routes : [];
	const routeNames = routes.map(({ name }) => name);
	return routeNames.lastIndexOf("MerchantTabs") > routeNames.lastIndexOf("CustomerTabs");
}
