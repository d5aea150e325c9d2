import { screen } from "@testing-library/react-native";

import { useCartStore } from "../../src/stores/useCartStore";
import { buildOrder, buildOrderLine } from "../factories/orders";
import { buildRestaurant } from "../factories/restaurants";
import { findButton } from "../support/findButton";
import { enableAirplaneMode } from "../support/network";
import { expectRoute, renderApp } from "../support/renderApp";
import { createCheckoutApi, GYOZA_LINE, RAMEN_LINE, RESTAURANT } from "../support/renderCheckout";

const ORDER = buildOrder({
	state: "collected",
	restaurant: RESTAURANT,
	lines: [RAMEN_LINE, GYOZA_LINE],
});
const TACO_LINE = buildOrderLine({ name: "Taco" });
const SOLD_OUT_LINE = { ...GYOZA_LINE, reason: "sold_out" };

function renderOrders(state) {
	return renderApp({
		api: createCheckoutApi({ orders: [ORDER], ...state }),
		route: { name: "CustomerTabs", params: { screen: "Orders" } },
	});
}

test("the usual order takes two taps from Home", async () => {
	const { api, user } = await renderApp({ api: createCheckoutApi({ orders: [ORDER] }) });

	await user.press(await findButton(/^Reorder Tonkotsu ramen, Gyoza/));
	await user.press(await findButton("Pay $15.75"));

	expect(await screen.findByRole("heading", { name: "Order placed" })).toBeOnTheScreen();
	expect(api.getRequests("POST /orders")[0].body.lines).toMatchObject([
		{ menuItemId: RAMEN_LINE.menuItemId },
		{ menuItemId: GYOZA_LINE.menuItemId },
	]);
});

test("Home's Reorder card shows the chosen options", async () => {
	const order = { ...ORDER, lines: [{ ...RAMEN_LINE, optionNames: ["Large", "Soft egg"] }] };

	await renderApp({ api: createCheckoutApi({ orders: [order] }) });

	expect(await findButton(/^Reorder Tonkotsu ramen/)).toHaveTextContent(/Large, Soft egg/);
});

test("acceptance check 5: Reorder flags the unavailable item and puts the rest in the cart at today's price", async () => {
	const repricedLine = { ...RAMEN_LINE, unitPriceCents: 1600 };
	const { user } = await renderOrders({
		reorder: { lines: [repricedLine], unavailableLines: [SOLD_OUT_LINE] },
	});

	await user.press(await findButton("Reorder"));

	expect(await screen.findByRole("alert")).toHaveTextContent(/Gyoza is sold out/);
	expect(useCartStore.getState().lines).toMatchObject([repricedLine]);
});

test("Reorder on a past order's status opens Checkout", async () => {
	const { user } = await renderApp({
		api: createCheckoutApi({ orders: [ORDER] }),
		route: { name: "OrderStatus", params: { orderId: ORDER.id } },
	});

	await user.press(await findButton("Reorder"));

	await expectRoute("Checkout");
});

test("Reorder offers the menu if no line is available", async () => {
	const { user } = await renderOrders({
		reorder: { lines: [], unavailableLines: [SOLD_OUT_LINE] },
	});
	await user.press(await findButton("Reorder"));

	await user.press(await findButton("See the menu"));

	await expectRoute("Restaurant", { restaurantId: RESTAURANT.id });
});

test.each([
	["Keep my cart", [TACO_LINE]],
	["Replace cart", ORDER.lines],
])("Reorder with another cart asks first, and honors %s", async (label, expectedLines) => {
	useCartStore.getState().addLine(buildRestaurant({ name: "La Esquina" }), TACO_LINE);
	const { user } = await renderOrders();
	await user.press(await findButton("Reorder"));

	await user.press(await findButton(label));

	expect(useCartStore.getState().lines).toMatchObject(expectedLines);
});

test("Reorder shows a toast if its request fails", async () => {
	const { api, user } = await renderOrders();
	api.failRoute("GET /orders/{order_id}/reorder");

	await user.press(await findButton("Reorder"));

	expect(await screen.findByText("Couldn't reorder")).toBeOnTheScreen();
});

test("Reorder is disabled while offline", async () => {
	const { api } = await renderOrders();
	await findButton("Reorder");

	enableAirplaneMode(api);

	expect(await findButton("Reorder")).toBeDisabled();
});
