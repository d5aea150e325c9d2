import { createURL } from "expo-linking";
import { Linking } from "react-native";

import { navigationRef } from "../services/navigation/navigationRef";
import { createLinkingScreens } from "./createLinkingScreens";
import { SIGNED_IN_ROUTES } from "./routes";
import { CUSTOMER_TABS_ROUTE } from "./routes/customerTabs";
import { MERCHANT_TABS_ROUTE } from "./routes/merchantTabs";

export const linking = {
	prefixes: [createURL("")],
	subscribe: subscribeToLinks,
	config: {
		// Puts the tabs below a linked screen, so that Back has a destination.
		initialRouteName: CUSTOMER_TABS_ROUTE.name,
		screens: createLinkingScreens([CUSTOMER_TABS_ROUTE, MERCHANT_TABS_ROUTE, ...SIGNED_IN_ROUTES]),
	},
};

// React Navigation drops a link that reaches the running app before the link's route exists.
function subscribeToLinks(openLink) {
	let pendingUrl = null;

	function openPendingLink() {
		if (pendingUrl && hasSignedInRoutes()) {
			const url = pendingUrl;
			pendingUrl = null;
			openLink(url);
		}
	}

	const unsubscribeFromState = navigationRef.addListener("state", openPendingLink);
	const urlSubscription = Linking.addEventListener("url", ({ url }) => {
		pendingUrl = url;
		openPendingLink();
	});

	return () => {
		unsubscribeFromState();
		urlSubscription.remove();
	};
}

function hasSignedInRoutes() {
	return (
		navigationRef.isReady() &&
		navigationRef.getRootState().routeNames.includes(CUSTOMER_TABS_ROUTE.name)
	);
}
