import { screen } from "@testing-library/react-native";

import { buildRestaurant } from "../factories/restaurants";
import { renderApp } from "./renderApp";
import { createStaffApi } from "./renderQueue";

/** Opens the Settings tab, and resolves once it has loaded. */
export async function renderMerchantSettings(...merchantRestaurants) {
	const app = await renderApp({
		api: createStaffApi({ merchantRestaurants }),
		route: { name: "MerchantTabs", params: { screen: "MerchantSettings" } },
	});
	await screen.findByText("View as a customer");
	return app;
}

/** Opens the screen behind the Settings row `rowTitle`. `overrides` go to buildRestaurant. */
export async function renderSettingScreen(rowTitle, overrides) {
	const app = await renderMerchantSettings(buildRestaurant(overrides));
	await app.user.press(screen.getByText(rowTitle));
	return app;
}
