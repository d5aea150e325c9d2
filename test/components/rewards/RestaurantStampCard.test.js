import { screen } from "@testing-library/react-native";

import { buildRestaurant } from "../../factories/restaurants";
import { renderApp } from "../../support/renderApp";

test.each([
	[0, "8 stamps to $8 of free food"],
	[1, "1 reward ready: $8 of free food at checkout"],
])("with no stamps and %i rewards, only “%s” is shown", async (rewardsAvailable, expectedText) => {
	const restaurant = buildRestaurant({ loyaltyEnabled: true, stamps: 0, rewardsAvailable });

	await renderApp({
		state: { restaurants: [restaurant] },
		route: { name: "Restaurant", params: { restaurantId: restaurant.id } },
	});

	expect(await screen.findByText(expectedText)).toBeOnTheScreen();
	expect(screen.queryByLabelText("0 of 8 stamps")).not.toBeOnTheScreen();
});
