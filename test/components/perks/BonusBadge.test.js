import { screen } from "@testing-library/react-native";

import { buildRestaurant } from "../../factories/restaurants";
import { renderApp } from "../../support/renderApp";

const RESTAURANT = buildRestaurant({ bonusPercent: 20 });
const BONUS_TEXT = "Your company credit goes 20% further here";

test("Home marks a restaurant that has an incentive", async () => {
	await renderApp({ state: { restaurants: [RESTAURANT] } });

	expect(await screen.findByLabelText(BONUS_TEXT)).toHaveTextContent(/\+20%/);
});

test("Restaurant explains its incentive", async () => {
	await renderApp({
		state: { restaurants: [RESTAURANT] },
		route: { name: "Restaurant", params: { restaurantId: RESTAURANT.id } },
	});

	expect(await screen.findByText(BONUS_TEXT)).toBeOnTheScreen();
});
