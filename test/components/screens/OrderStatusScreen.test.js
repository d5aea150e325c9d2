import { screen } from "@testing-library/react-native";

import QrCode from "../../../src/components/order/QrCode";
import { buildOrder, buildOrderLine } from "../../factories/orders";
import { buildRestaurant } from "../../factories/restaurants";
import { createInMemoryApi } from "../../support/api/createInMemoryApi";
import { expectRoute, renderApp } from "../../support/renderApp";
import { renderOrderStatus } from "../../support/renderOrderStatus";

function findHeading(name) {
	return screen.findByRole("heading", { name });
}

describe("loading", () => {
	const order = buildOrder({ state: "collected" });
	const route = { name: "OrderStatus", params: { orderId: order.id } };

	// An order in a loaded list is shown without its own response.
	function createApiWithPendingLists() {
		const api = createInMemoryApi({ orders: [order] });
		api.holdRoute("GET /orders");
		return api;
	}

	test("shows a skeleton until the order arrives", async () => {
		const api = createApiWithPendingLists();
		api.holdRoute("GET /orders/{order_id}");

		await renderApp({ api, route });

		expect(screen.getByLabelText("Loading")).toBeOnTheScreen();
	});

	test("Try again shows the order after a failure", async () => {
		const api = createApiWithPendingLists();
		const restoreRoute = api.failRoute("GET /orders/{order_id}");
		const { user } = await renderApp({ api, route });
		const retryButton = await screen.findByRole("button", { name: "Try again" });
		restoreRoute();

		await user.press(retryButton);

		expect(await findHeading("Order collected")).toBeOnTheScreen();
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

		expect(screen.UNSAFE_getByType(QrCode).props.value).toBe("0042");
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

test("an accepted order says when to leave", async () => {
	await renderOrderStatus(buildOrder({ state: "accepted" }));

	expect(screen.getByText(/^Leave Work at .* to arrive as it's ready/)).toBeOnTheScreen();
});
