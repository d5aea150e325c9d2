import { screen } from "@testing-library/react-native";
import QRCode from "react-native-qrcode-svg";

import { buildOrder, buildOrderLine } from "../../factories/orders";
import { buildRestaurant } from "../../factories/restaurants";
import { buildTimestamp } from "../../factories/time";
import { createInMemoryApi } from "../../support/api/createInMemoryApi";
import { expectRoute, renderApp } from "../../support/renderApp";
import { renderOrderStatus } from "../../support/renderOrderStatus";

function findHeading(name) {
	return screen.findByRole("heading", { name });
}

describe("loading", () => {
	const order = buildOrder();
	const route = { name: "OrderStatus", params: { orderId: order.id } };

	test("shows a skeleton until the order arrives", async () => {
		const api = createInMemoryApi({ orders: [order] });
		api.holdRoute("GET /orders/{order_id}");

		await renderApp({ api, route });

		expect(screen.getByLabelText("Loading")).toBeOnTheScreen();
	});

	test("Try again shows the order after a failure", async () => {
		const api = createInMemoryApi({ orders: [order] });
		const restoreRoute = api.failRoute("GET /orders/{order_id}");
		const { user } = await renderApp({ api, route });
		const retryButton = await screen.findByRole("button", { name: "Try again" });
		restoreRoute();

		await user.press(retryButton);

		expect(await findHeading("Order placed")).toBeOnTheScreen();
	});
});

describe("pickup code", () => {
	test("keeps leading zeros", async () => {
		await renderOrderStatus(buildOrder({ pickupCode: "0042" }));

		expect(screen.getByTestId("pickup-code")).toHaveTextContent("0042");
	});

	test("is read digit by digit", async () => {
		await renderOrderStatus(buildOrder({ pickupCode: "0042" }));

		expect(screen.getByTestId("pickup-code")).toHaveAccessibleName("Pickup code 0 0 4 2");
	});

	test("is the only content of the QR code", async () => {
		await renderOrderStatus(buildOrder({ pickupCode: "0042" }));

		expect(screen.UNSAFE_getByType(QRCode).props.value).toBe("0042");
	});

	test.each([
		{ state: "pending_payment", isActive: true },
		{ state: "ready", isActive: false },
		{ state: "cancelled", isActive: false },
	])("is hidden with state $state and isActive $isActive", async (overrides) => {
		await renderOrderStatus(buildOrder(overrides));

		expect(screen.queryByTestId("pickup-code")).not.toBeOnTheScreen();
	});
});

describe("content", () => {
	test("the timeline shows times in the restaurant's zone", async () => {
		const restaurant = buildRestaurant({ timeZone: "America/New_York" });

		await renderOrderStatus(buildOrder({ restaurant, placedAt: "2027-01-08T17:12:00Z" }));

		expect(screen.getByLabelText("Placed, 12:12 pm")).toBeOnTheScreen();
	});

	test("a line shows its options and note", async () => {
		const line = buildOrderLine({ optionNames: ["Large", "Soft egg"], note: "No onion" });

		await renderOrderStatus(buildOrder({ lines: [line] }));

		expect(screen.getByText("Large, Soft egg “No onion”")).toBeOnTheScreen();
	});

	test("a line shows the price of its whole quantity", async () => {
		const line = buildOrderLine({ quantity: 3, unitPriceCents: 1050 });

		await renderOrderStatus(buildOrder({ lines: [line] }));

		expect(screen.getByText("$31.50")).toBeOnTheScreen();
	});
});

describe("updates", () => {
	beforeEach(() => jest.useFakeTimers());

	/** Shows an accepted order, then makes it ready without notifying the app. */
	async function renderWithUnreportedReadyOrder(options) {
		const order = buildOrder({ state: "accepted" });
		const app = await renderOrderStatus(order, options);
		await jest.advanceTimersByTimeAsync(100);
		app.api.state.orders = [buildOrder({ id: order.id, state: "ready" })];
		return { ...app, orderId: order.id };
	}

	test("acceptance check 4: a ready push updates the screen with the WebSocket closed", async () => {
		const { api, services, orderId } = await renderWithUnreportedReadyOrder();
		api.events.stop();

		services.pushService.emitReady(orderId);

		expect(await findHeading("Ready to collect")).toBeOnTheScreen();
	});

	test("a WebSocket event updates the screen", async () => {
		const { api, orderId } = await renderWithUnreportedReadyOrder();

		api.events.publish({ type: "order", id: orderId });

		expect(await findHeading("Ready to collect")).toBeOnTheScreen();
	});

	test("with push refused, a poll updates the screen within 30 s", async () => {
		await renderWithUnreportedReadyOrder({ pushPermission: "refused" });

		await jest.advanceTimersByTimeAsync(30_000);

		expect(await findHeading("Ready to collect")).toBeOnTheScreen();
	});

	test("with the WebSocket closed, a poll updates the screen within 30 s", async () => {
		const { api } = await renderWithUnreportedReadyOrder();
		api.events.stop();

		await jest.advanceTimersByTimeAsync(30_000);

		expect(await findHeading("Ready to collect")).toBeOnTheScreen();
	});

	test("an accepted order becomes late as time passes", async () => {
		await renderOrderStatus(buildOrder({ state: "accepted", promisedAt: buildTimestamp(0) }));

		await jest.advanceTimersByTimeAsync(75_000);

		expect(await findHeading("Running late")).toBeOnTheScreen();
	});
});

describe("navigation", () => {
	test("Back opens the tabs", async () => {
		const { user } = await renderOrderStatus(buildOrder());

		await user.press(screen.getByRole("button", { name: "Back" }));

		await expectRoute("Home");
	});

	test("Find another place opens Home from a rejected order", async () => {
		const { user } = await renderOrderStatus(buildOrder({ state: "rejected" }));

		await user.press(screen.getByRole("button", { name: "Find another place" }));

		await expectRoute("Home");
	});

	test("a past order links to its restaurant", async () => {
		const order = buildOrder({ state: "collected" });
		const { user } = await renderOrderStatus(order);

		await user.press(screen.getByText(order.restaurant.name));

		await expectRoute("Restaurant", { restaurantId: order.restaurantId });
	});
});
