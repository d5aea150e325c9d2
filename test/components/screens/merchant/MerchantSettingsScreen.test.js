import { screen, waitFor } from "@testing-library/react-native";

import { buildQueueEntry } from "../../../factories/merchantQueue";
import { buildRestaurant } from "../../../factories/restaurants";
import { expectRoute, renderApp } from "../../../support/renderApp";
import { createStaffApi, publishQueue } from "../../../support/renderQueue";

async function renderSettings(...merchantRestaurants) {
	const app = await renderApp({
		api: createStaffApi({ merchantRestaurants }),
		route: { name: "MerchantTabs", params: { screen: "MerchantSettings" } },
	});
	await screen.findByText("View as a customer");
	return app;
}

test("MerchantSettings turns orders off", async () => {
	const { api, user } = await renderSettings(buildRestaurant());

	await user.press(screen.getByRole("switch", { name: /Take orders/ }));

	await waitFor(() => expect(api.state.merchantRestaurants[0].acceptingOrders).toBe(false));
});

test("MerchantSettings shows a saved tax rate", async () => {
	const { user } = await renderSettings(buildRestaurant());
	await user.press(screen.getByText("Tax and pickup"));
	await user.paste(await screen.findByLabelText("Sales tax (%)"), "9,25");

	await user.press(screen.getByRole("button", { name: "Save changes" }));

	expect(await screen.findByText(/^9\.25% tax/)).toBeOnTheScreen();
});

test("MerchantSettings switches to another restaurant", async () => {
	const { user } = await renderSettings(
		buildRestaurant(),
		buildRestaurant({ name: "Kumo Uptown", slotCapacity: 7 }),
	);

	await user.press(screen.getByRole("radio", { name: /Kumo Uptown/ }));

	expect(await screen.findByText("Up to 7 orders")).toBeOnTheScreen();
});

test("MerchantSettings hides the owner's settings and Sales from other staff", async () => {
	await renderSettings(buildRestaurant({ isOwner: false }));

	expect(screen.queryByText("Tax and pickup")).toBeNull();
	expect(screen.queryByLabelText("Sales")).toBeNull();
	expect(screen.getByText("Leave this restaurant")).toBeOnTheScreen();
});

test("MerchantSettings opens Home after staff leave their only restaurant", async () => {
	const { api, user } = await renderSettings(buildRestaurant({ isOwner: false }));
	api.overrideRoute("DELETE /merchant/restaurants/{restaurant_id}/staff/{user_id}", () => {
		api.state.account.role = "customer";
		api.state.merchantRestaurants = [];
	});
	await user.press(screen.getByText("Leave this restaurant"));

	await user.press(await screen.findByRole("button", { name: "Leave restaurant" }));

	await expectRoute("Home");
});

test("MerchantSettings announces a new order although the queue was never opened", async () => {
	const { api } = await renderSettings(buildRestaurant());

	publishQueue(api, [buildQueueEntry({ pickupCode: "1111" })]);

	expect(await screen.findByText("New order 1111")).toBeOnTheScreen();
});
