import { screen } from "@testing-library/react-native";

import { buildQueueEntry } from "../../../factories/merchantQueue";
import { buildOrderLine } from "../../../factories/orders";
import { buildRestaurant } from "../../../factories/restaurants";
import { enableAirplaneMode } from "../../../support/network";
import { expectRoute, renderApp } from "../../../support/renderApp";
import {
	createStaffApi,
	publishQueue,
	renderQueue,
	switchToOrdering,
} from "../../../support/renderQueue";

const QUEUE_ROUTE = "GET /merchant/restaurants/{restaurant_id}/queue";

test("the header shows the restaurant and its status", async () => {
	await renderQueue([]);

	expect(screen.getByText("Kumo Noodle Bar")).toBeOnTheScreen();
	expect(screen.getByText("Taking orders")).toBeOnTheScreen();
});

test("a restaurant under review is told why it has no orders", async () => {
	await renderQueue([], { merchantRestaurants: [buildRestaurant({ status: "pending" })] });

	expect(screen.getByText(/Customers can order once it's approved/)).toBeOnTheScreen();
});

test("each tab counts the entries in its state", async () => {
	await renderQueue([buildQueueEntry(), buildQueueEntry(), buildQueueEntry({ state: "accepted" })]);

	expect(screen.getByLabelText("Order status")).toHaveTextContent("New 2Preparing 1Ready 0");
});

test("an entry shows the code, the short name, the wait and the note", async () => {
	const lines = [buildOrderLine({ note: "No sesame" })];

	await renderQueue([buildQueueEntry({ pickupCode: "0042", lines })]);

	expect(screen.getByTestId("queue-entry")).toHaveTextContent(
		/0042.*Sam R\..*ASAP · waiting.*1×.*Tonkotsu ramen.*No sesame/,
	);
});

test.each([
	[1, "Large · Soft egg"],
	[2, "Both: Large · Soft egg"],
	[3, "All 3: Large · Soft egg"],
])("a line with quantity %i shows its options as %p", async (quantity, expected) => {
	const lines = [buildOrderLine({ quantity, optionNames: ["Large", "Soft egg"] })];

	await renderQueue([buildQueueEntry({ lines })]);

	expect(screen.getByText(expected)).toBeOnTheScreen();
});

test("a live event adds the new order", async () => {
	const { api } = await renderQueue([]);

	publishQueue(api, [buildQueueEntry()]);

	expect(await screen.findByTestId("queue-entry")).toHaveTextContent(/4827/);
});

test("the toast for a new order leads from another tab to the order", async () => {
	const { api, user } = await renderQueue([]);
	await user.press(screen.getByRole("tab", { name: "Ready 0" }));
	publishQueue(api, [buildQueueEntry()]);

	await user.press(await screen.findByText("New order 4827"));

	expect(await screen.findByTestId("queue-entry")).toBeOnTheScreen();
});

test("the toast for a new order leads back from the customer tabs", async () => {
	const { api, user } = await renderQueue([]);
	await switchToOrdering(user);
	publishQueue(api, [buildQueueEntry()]);

	await user.press(await screen.findByText("New order 4827"));

	await expectRoute("MerchantQueue");
});

test("a failed refetch shows a warning above the cached entries", async () => {
	const { api } = await renderQueue([buildQueueEntry()]);
	api.disconnectRoute(QUEUE_ROUTE);

	publishQueue(api, []);

	expect(await screen.findByText(/can't check for new orders/)).toBeOnTheScreen();
	expect(screen.getByTestId("queue-entry")).toBeOnTheScreen();
});

test("the offline banner replaces the failed refetch warning", async () => {
	const { api } = await renderQueue([buildQueueEntry()]);
	api.disconnectRoute(QUEUE_ROUTE);
	publishQueue(api, []);
	await screen.findByText(/can't check for new orders/);

	enableAirplaneMode(api);

	expect(await screen.findByText(/You're offline/)).toBeOnTheScreen();
	expect(screen.queryByText(/can't check for new orders/)).not.toBeOnTheScreen();
});

test("Accept and Reject are disabled while offline", async () => {
	const { api } = await renderQueue([buildQueueEntry()]);

	enableAirplaneMode(api);

	expect(screen.getByRole("button", { name: /^Accept/ })).toBeDisabled();
	expect(screen.getByRole("button", { name: /^Reject/ })).toBeDisabled();
});

test("a skeleton shows while the queue loads", async () => {
	const api = createStaffApi();
	api.holdRoute(QUEUE_ROUTE);

	await renderApp({ api });

	await screen.findByText("Kumo Noodle Bar");
	expect(screen.getByLabelText("Loading")).toBeOnTheScreen();
});

test("Try again loads the queue after a failure", async () => {
	const api = createStaffApi();
	const restoreRoute = api.disconnectRoute(QUEUE_ROUTE);
	const { user } = await renderApp({ api });
	const retryButton = await screen.findByRole("button", { name: "Try again" });
	restoreRoute();

	await user.press(retryButton);

	expect(await screen.findByText("No new orders")).toBeOnTheScreen();
});

test("staff without a restaurant see an empty state", async () => {
	await renderApp({ api: createStaffApi({ merchantRestaurants: [] }) });

	expect(await screen.findByText("No restaurant to show")).toBeOnTheScreen();
});

test("staff of two restaurants are told that the alarm covers one", async () => {
	await renderQueue([], { merchantRestaurants: [buildRestaurant(), buildRestaurant()] });

	expect(screen.getByText(/alarm rings for this restaurant only/)).toBeOnTheScreen();
});

test("a second restaurant that is only a draft adds no alarm banner", async () => {
	const merchantRestaurants = [buildRestaurant(), buildRestaurant({ status: "draft" })];

	await renderQueue([], { merchantRestaurants });

	expect(screen.queryByText(/alarm rings/)).not.toBeOnTheScreen();
});

test("Order history opens from the end of the list", async () => {
	const { user } = await renderQueue([]);

	await user.press(screen.getByRole("button", { name: "Order history" }));

	await expectRoute("OrderHistory");
});

test("a draft restaurant leads back to its setup", async () => {
	const merchantRestaurants = [buildRestaurant({ status: "draft", isOwner: true })];
	const { user } = await renderApp({ api: createStaffApi({ merchantRestaurants }) });

	await user.press(await screen.findByRole("button", { name: "Continue setup" }));

	await expectRoute("RestaurantSetup");
});

test("deleting the only draft returns its owner to ordering", async () => {
	const merchantRestaurants = [buildRestaurant({ status: "draft", isOwner: true })];
	const { user } = await renderApp({ api: createStaffApi({ merchantRestaurants }) });

	await user.press(await screen.findByRole("button", { name: "Delete this draft" }));
	await user.press(await screen.findByRole("button", { name: "Delete draft" }));

	await expectRoute("Home");
});

test("the push permission is requested only by Turn on", async () => {
	const { services, user } = await renderApp({
		api: createStaffApi(),
		pushPermission: "undetermined",
	});
	const turnOnButton = await screen.findByRole("button", { name: "Turn on" });
	expect(await services.pushService.getPermission()).toBe("undetermined");

	await user.press(turnOnButton);

	expect(await services.pushService.getPermission()).toBe("granted");
});
