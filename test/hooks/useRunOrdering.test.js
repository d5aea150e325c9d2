import { screen } from "@testing-library/react-native";

import { ERROR_MESSAGES } from "../../src/constants/errorMessages";
import { useCartStore } from "../../src/stores/useCartStore";
import { buildOrder } from "../factories/orders";
import { buildRun } from "../factories/runs";
import { findButton } from "../support/findButton";
import { expectRoute, renderApp } from "../support/renderApp";
import { createCheckoutApi, GYOZA_LINE, RAMEN_LINE, RESTAURANT } from "../support/renderCheckout";

const OTHER_RESTAURANT = { id: "tide", name: "Tide" };
const LAST_ORDER = buildOrder({ state: "collected", restaurant: RESTAURANT, lines: [RAMEN_LINE] });
const RUN = buildRun({ restaurant: RESTAURANT, lastOrderId: LAST_ORDER.id });

function renderRunWithCart(cartRestaurant) {
	useCartStore.getState().addLine(cartRestaurant, GYOZA_LINE);
	return renderApp({
		api: createCheckoutApi({ runs: [RUN], orders: [LAST_ORDER] }),
		route: { name: "RunDetail", params: { runId: RUN.id } },
	});
}

test("openMenu opens the restaurant under the run's banner", async () => {
	const { user } = await renderRunWithCart(RESTAURANT);

	await user.press(await findButton("Choose my food"));

	await expectRoute("Restaurant", { restaurantId: RESTAURANT.id });
	expect(await screen.findByText(/^Maya's run · \d+:\d\d left$/)).toBeOnTheScreen();
});

test("openMenu replaces another restaurant's cart after confirmation", async () => {
	const { user } = await renderRunWithCart(OTHER_RESTAURANT);
	await user.press(await findButton("Choose my food"));

	await user.press(await findButton("Replace cart"));

	await expectRoute("Restaurant");
	expect(useCartStore.getState()).toMatchObject({ lines: [], run: { id: RUN.id } });
});

test("openMenu keeps another restaurant's cart if the run has closed", async () => {
	const { api, user } = await renderRunWithCart(OTHER_RESTAURANT);
	api.failRoute("POST /runs/{run_id}/join", { status: 409, code: "run_closed" });
	await user.press(await findButton("Choose my food"));

	await user.press(await findButton("Replace cart"));

	await screen.findByText(ERROR_MESSAGES.run_closed);
	expect(useCartStore.getState()).toMatchObject({ lines: [GYOZA_LINE], run: null });
});

test("addLastOrder adds to the same restaurant's cart and opens Checkout", async () => {
	const { user } = await renderRunWithCart(RESTAURANT);

	await user.press(await findButton("Add my last order"));

	await expectRoute("Checkout");
	expect(useCartStore.getState()).toMatchObject({
		lines: [GYOZA_LINE, RAMEN_LINE],
		run: { id: RUN.id },
	});
});

test("Finish my order opens Checkout for a cart that belongs to the run", async () => {
	useCartStore.getState().attachRun(RUN);
	const { user } = await renderRunWithCart(RESTAURANT);

	await user.press(await findButton(/^Finish my order/));

	await expectRoute("Checkout");
});
