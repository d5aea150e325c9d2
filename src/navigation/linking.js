import { createURL } from "expo-linking";

import { createLinkingScreens } from "./createLinkingScreens";
import { SIGNED_IN_ROUTES } from "./routes";
import { CUSTOMER_TABS_ROUTE } from "./routes/customerTabs";
import { MERCHANT_TABS_ROUTE } from "./routes/merchantTabs";

export const linking = {
	prefixes: [createURL("")],
	config: {
		// Puts the tabs below a linked screen, so that Back has a destination.
		initialRouteName: CUSTOMER_TABS_ROUTE.name,
		screens: createLinkingScreens([CUSTOMER_TABS_ROUTE, MERCHANT_TABS_ROUTE, ...SIGNED_IN_ROUTES]),
	},
};
