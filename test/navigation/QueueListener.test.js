import { focusManager } from "@tanstack/react-query";
import { act, screen, waitFor } from "@testing-library/react-native";

import { navigationRef } from "../../src/services/navigation/navigationRef";
import { buildQueueEntry } from "../factories/merchantQueue";
import { buildRestaurant } from "../factories/restaurants";
import { buildTimestamp } from "../factories/time";
import { expectRoute, renderApp } from "../support/renderApp";
import {
	createStaffApi,
	publishQueue,
	recordRemoval,
	renderQueue,
	switchToOrdering,
} from "../support/renderQueue";

afterEach(() => act(async () => focusManager.setFocused(undefined)));

test("a new order starts the alarm while another screen has the focus", async () => {
	const { api, services, user } = await renderQueue([]);
	await user.press(screen.getByRole("button", { name: "Find an order" }));

	publishQueue(api, [buildQueueEntry()]);

	await waitFor(() => expect(services.alarmService.startAlarm).toHaveBeenCalledTimes(1));
});

test.each([
	["stops when the last order is accepted", ["1111"], 1],
	["continues while another order is unanswered", ["1111", "2222"], 0],
])("the alarm %s", async (_, pickupCodes, expectedStopCount) => {
	const { services, user } = await renderQueue(
		pickupCodes.map((pickupCode) => buildQueueEntry({ pickupCode })),
	);

	await user.press(screen.getByRole("button", { name: "Accept, order 1111" }));

	await screen.findByRole("tab", { name: "Preparing 1" });
	expect(services.alarmService.stopAlarm).toHaveBeenCalledTimes(expectedStopCount);
});

test("the alarm stops on sign-out", async () => {
	const { services, user } = await renderQueue([buildQueueEntry()]);
	await act(async () => navigationRef.navigate("CustomerTabs", { screen: "Account" }));
	await user.press(await screen.findByRole("button", { name: "Sign out" }));

	await user.press(await screen.findByRole("button", { name: "Yes, sign out" }));

	await expectRoute("SignIn");
	expect(services.alarmService.stopAlarm).toHaveBeenCalledTimes(1);
});

test("the alarm stops in the background", async () => {
	const { services } = await renderQueue([buildQueueEntry()]);

	act(() => focusManager.setFocused(false));

	expect(services.alarmService.stopAlarm).toHaveBeenCalledTimes(1);
});

test("the refund of an accepted order plays the cancellation alert", async () => {
	const entry = buildQueueEntry({ state: "accepted" });
	const { api, services } = await renderQueue([entry]);
	recordRemoval(api, entry, { state: "accepted", refundedAt: buildTimestamp(0) });

	publishQueue(api, []);

	await waitFor(() => expect(services.alarmService.playCancellationAlert).toHaveBeenCalledTimes(1));
});

test("the toast for a cancellation leads from another screen to the queue", async () => {
	const entry = buildQueueEntry();
	const { api, user } = await renderQueue([entry]);
	await user.press(screen.getByRole("button", { name: "Find an order" }));
	recordRemoval(api, entry);
	publishQueue(api, []);

	await user.press(await screen.findByRole("button", { name: /Don't make order 4827/ }));

	await expectRoute("MerchantQueue");
});

test("the queue keeps the screen awake", async () => {
	const { services } = await renderQueue([]);

	expect(services.keepAwakeService.activateKeepAwake).toHaveBeenCalledTimes(1);
});

test("switching to ordering lets the screen lock", async () => {
	const { services, user } = await renderQueue([]);

	await switchToOrdering(user);

	expect(services.keepAwakeService.deactivateKeepAwake).toHaveBeenCalledTimes(1);
});

test.each(["queue_new", "queue_cancelled"])(
	"a %s push that starts the app selects its restaurant",
	async (type) => {
		const restaurant = buildRestaurant({ name: "Kumo Uptown" });
		const api = createStaffApi({ merchantRestaurants: [buildRestaurant(), restaurant] });

		await renderApp({ api, launchPush: { type, restaurantId: restaurant.id } });

		expect(await screen.findByText("Kumo Uptown")).toBeOnTheScreen();
	},
);

test("a queue push leads from another screen to the new orders", async () => {
	const { api, services, user } = await renderQueue([buildQueueEntry()]);
	const restaurantId = api.state.merchantRestaurants[0].id;
	await user.press(screen.getByRole("tab", { name: "Ready 0" }));
	await user.press(screen.getByRole("button", { name: "Find an order" }));

	await act(async () => services.pushService.emitOpen({ type: "queue_new", restaurantId }));

	expect(await screen.findByTestId("queue-entry")).toBeOnTheScreen();
});

test("a queue push is ignored for a user who is no longer staff", async () => {
	await renderApp({ launchPush: { type: "queue_new", restaurantId: buildRestaurant().id } });

	await expectRoute("Home");
});
