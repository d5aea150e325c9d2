import { screen, waitFor } from "@testing-library/react-native";

import { buildQueueEntry } from "../../../factories/merchantQueue";
import { buildRestaurant } from "../../../factories/restaurants";
import { buildTimestamp } from "../../../factories/time";
import { expectRoute } from "../../../support/renderApp";
import { renderMerchantSettings } from "../../../support/renderMerchantSettings";
import { publishQueue } from "../../../support/renderQueue";

test("MerchantSettings turns orders off", async () => {
	const { api, user } = await renderMerchantSettings(buildRestaurant());

	await user.press(screen.getByRole("switch", { name: /Take orders/ }));

	await waitFor(() => expect(api.state.merchantRestaurants[0].acceptingOrders).toBe(false));
});

test("MerchantSettings explains that a pending restaurant is being reviewed", async () => {
	await renderMerchantSettings(buildRestaurant({ status: "pending" }));

	expect(screen.getByText(/^We're reviewing your restaurant/)).toBeOnTheScreen();
});

test("MerchantSettings offers staff who aren't owners to pause orders", async () => {
	await renderMerchantSettings(buildRestaurant({ isOwner: false }));

	expect(screen.getByRole("button", { name: /Pause new orders/ })).toBeOnTheScreen();
});

test("MerchantSettings offers to resume paused orders", async () => {
	await renderMerchantSettings(
		buildRestaurant({ unavailableReason: "paused", pausedUntil: buildTimestamp(15) }),
	);

	expect(screen.getByRole("button", { name: "Resume" })).toBeOnTheScreen();
});

test("MerchantSettings switches to another restaurant", async () => {
	const { user } = await renderMerchantSettings(
		buildRestaurant(),
		buildRestaurant({ name: "Kumo Uptown", slotCapacity: 7 }),
	);

	await user.press(screen.getByRole("radio", { name: /Kumo Uptown/ }));

	expect(await screen.findByText("Up to 7 every 15 minutes")).toBeOnTheScreen();
});

test("MerchantSettings hides the owner's settings and Sales from other staff", async () => {
	await renderMerchantSettings(buildRestaurant({ isOwner: false }));

	expect(screen.queryByText("Tax and pickup")).toBeNull();
	expect(screen.queryByLabelText("Sales")).toBeNull();
	expect(screen.getByText("Leave this restaurant")).toBeOnTheScreen();
});

test("MerchantSettings opens Home after staff leave their only restaurant", async () => {
	const { api, user } = await renderMerchantSettings(buildRestaurant({ isOwner: false }));
	api.overrideRoute("DELETE /merchant/restaurants/{restaurant_id}/staff/{user_id}", () => {
		api.state.account.role = "customer";
		api.state.merchantRestaurants = [];
	});
	await user.press(screen.getByText("Leave this restaurant"));

	await user.press(await screen.findByRole("button", { name: "Leave restaurant" }));

	await expectRoute("Home");
});

test("MerchantSettings announces a new order although the queue was never opened", async () => {
	const { api } = await renderMerchantSettings(buildRestaurant());

	publishQueue(api, [buildQueueEntry({ pickupCode: "1111" })]);

	expect(await screen.findByText("New order 1111")).toBeOnTheScreen();
});
