import { screen } from "@testing-library/react-native";
import { Linking, Platform } from "react-native";

import { buildOrder } from "../../factories/orders";
import { buildRestaurant } from "../../factories/restaurants";
import { renderOrderStatus } from "../../support/renderOrderStatus";

test("shows the walking time from the saved place", async () => {
	await renderOrderStatus(buildOrder());

	expect(screen.getByText("3 min from Work")).toBeOnTheScreen();
});

test("Directions opens the restaurant in the platform's maps app", async () => {
	const restaurant = buildRestaurant({ name: "Salt & Lime (SoMa)", lat: 37.79, lng: -122.4 });
	const { user } = await renderOrderStatus(buildOrder({ restaurant }));

	await user.press(screen.getByRole("button", { name: "Directions" }));

	expect(Linking.openURL).toHaveBeenLastCalledWith(
		Platform.select({
			ios: "https://maps.apple.com/?daddr=37.79,-122.4&dirflg=w",
			android: "geo:0,0?q=37.79,-122.4(Salt%20%26%20Lime%20SoMa)",
		}),
	);
});

test("Directions shows a toast when no maps app opens", async () => {
	const { user } = await renderOrderStatus(buildOrder());
	Linking.openURL.mockRejectedValueOnce(new Error("no activity handles the intent"));

	await user.press(screen.getByRole("button", { name: "Directions" }));

	expect(await screen.findByText("Couldn't open a maps app")).toBeOnTheScreen();
});
