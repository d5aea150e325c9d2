import { useSyncExternalStore } from "react";

import { navigationRef } from "./navigationRef";

/** The root stack gains this route one render after the account gains the staff role. */
export function hasMerchantTabs() {
	return (
		navigationRef.isReady() && navigationRef.getRootState().routeNames.includes("MerchantTabs")
	);
}

export function useHasMerchantTabs() {
	return useSyncExternalStore(subscribeToNavigationState, hasMerchantTabs);
}

function subscribeToNavigationState(listener) {
	return navigationRef.addListener("state", listener);
}
