import { screen } from "@testing-library/react-native";

import { navigationRef } from "../../../src/services/navigation/navigationRef";
import { useCartStore } from "../../../src/stores/useCartStore";
import { buildQuote } from "../../factories/orders";
import { buildPaymentMethod } from "../../factories/wallet";
import { NetworkError } from "../../support/api/responses";
import { ROUTE_HANDLERS } from "../../support/api/routeRegistry";
import { findButton } from "../../support/findButton";
import { expectRoute } from "../../support/renderApp";
import {
	createApiWithSubmittedOrder,
	GYOZA_LINE,
	RAMEN_LINE,
	renderCheckout,
	RESTAURANT,
} from "../../support/renderCheckout";

const PAY_LABEL = "Pay $15.75";

describe("Pay", () => {
	test("acceptance check 3: with a default card, the order is placed and has a 4-digit code", async () => {
		const { user } = await renderCheckout();

		await user.press(await findButton(PAY_LABEL));

		expect(await screen.findByRole("heading", { name: "Order placed" })).toBeOnTheScreen();
		expect(screen.getByTestId("pickup-code")).toHaveTextContent(/^\d{4}$/);
	});

	test("replaces the ordering screens with Order status", async () => {
		const { user } = await renderCheckout();

		await user.press(await findButton(PAY_LABEL));

		await expectRoute("OrderStatus");
		const routeNames = navigationRef.getRootState().routes.map(({ name }) => name);
		expect(routeNames).toEqual(["CustomerTabs", "OrderStatus"]);
	});

	test("clears the cart, even if the user left Checkout during the request", async () => {
		const { api, user } = await renderCheckout();
		const releaseRoute = api.holdRoute("POST /orders");
		await user.press(await findButton(PAY_LABEL));
		await user.press(await findButton("Back"));

		releaseRoute();

		await expectRoute("OrderStatus");
		expect(useCartStore.getState().lines).toEqual([]);
	});

	test("is disabled during its request", async () => {
		const { api, user } = await renderCheckout();
		api.holdRoute("POST /orders");

		await user.press(await findButton(PAY_LABEL));

		expect(await findButton("Paying")).toBeDisabled();
	});

	test("needs no card for a total of 0", async () => {
		const quote = buildQuote({ perkCreditCents: 1575, totalCents: 0 });
		const { user } = await renderCheckout({ state: { quote, paymentMethods: [] } });

		await user.press(await findButton("Place order"));

		await expectRoute("OrderStatus");
	});

	test.each([
		["Add a card", []],
		["Choose a card", [buildPaymentMethod({ isDefault: false })]],
	])("is replaced by %s without a default card", async (expectedLabel, paymentMethods) => {
		await renderCheckout({ state: { paymentMethods } });

		expect(await findButton(expectedLabel)).toBeEnabled();
		expect(screen.queryByRole("button", { name: /^Pay/ })).toBeNull();
	});

	test("asks for a card instead of using the default one if the selected card was deleted", async () => {
		const deletedCard = buildPaymentMethod({ isDefault: false });
		useCartStore.getState().addLine(RESTAURANT, RAMEN_LINE);
		useCartStore.getState().setPaymentMethodId(deletedCard.id);

		await renderCheckout({ lines: [] });

		expect(await findButton("Choose a card")).toBeEnabled();
	});
});

describe("a refused payment", () => {
	test("succeeds with another card after a decline", async () => {
		const otherCard = buildPaymentMethod({ last4: "1881", isDefault: false });
		const { api, user } = await renderCheckout({
			state: { paymentMethods: [buildPaymentMethod(), otherCard] },
		});
		const restoreRoute = api.failRoute("POST /orders", { status: 402, code: "card_declined" });
		await user.press(await findButton(PAY_LABEL));
		await user.press(await findButton("Choose another card"));
		await user.press(await screen.findByRole("radio", { name: /1881/ }));
		restoreRoute();

		await user.press(await findButton(PAY_LABEL));

		await expectRoute("OrderStatus");
		expect(api.getRequests("POST /orders")[1].body.paymentMethodId).toBe(otherCard.id);
	});

	test("marks the declined card among the saved cards", async () => {
		const { api, user } = await renderCheckout();
		api.failRoute("POST /orders", { status: 402, code: "card_declined" });
		await user.press(await findButton(PAY_LABEL));

		await user.press(await findButton("Choose another card"));

		expect(await screen.findByRole("radio", { name: /4242.*Declined/ })).toBeOnTheScreen();
	});

	test("asks to confirm a changed total", async () => {
		const { api, user } = await renderCheckout();
		const payButton = await findButton(PAY_LABEL);
		api.state.quote.totalCents = 1775;
		api.failRoute("POST /orders", {
			status: 409,
			code: "total_changed",
			details: { totalCents: 1775 },
		});

		await user.press(payButton);

		expect(await findButton("Confirm and pay $17.75")).toBeEnabled();
		expect(screen.getByText(/changed from \$15.75 to \$17.75/)).toBeOnTheScreen();
	});

	test("leaves no message once the restaurant takes orders again", async () => {
		const { api, user } = await renderCheckout();
		const payButton = await findButton(PAY_LABEL);
		const refusal = { status: 409, code: "restaurant_unavailable" };
		api.failRoute("POST /orders", refusal);
		const restoreQuoteRoute = api.failRoute("POST /orders/quote", refusal);
		await user.press(payButton);
		const retryButton = await findButton("Try again");
		restoreQuoteRoute();

		await user.press(retryButton);

		await findButton(PAY_LABEL);
		expect(screen.queryByRole("alert")).toBeNull();
	});
});

describe("a payment without a response", () => {
	test("is repeated with the identical body", async () => {
		const { api, user } = await renderCheckout();
		const restoreRoute = api.disconnectRoute("POST /orders");
		await user.press(await findButton(PAY_LABEL));
		await screen.findByText(/It's safe to pay again/);
		restoreRoute();

		await user.press(await findButton(PAY_LABEL));

		await expectRoute("OrderStatus");
		const [firstRequest, secondRequest] = api.getRequests("POST /orders");
		expect(secondRequest.body).toEqual(firstRequest.body);
	});

	test("opens the order if the server placed it", async () => {
		const { api, user } = await renderCheckout();
		api.overrideRoute("POST /orders", (request) => {
			ROUTE_HANDLERS["POST /orders"](request);
			throw new NetworkError("response was lost");
		});

		await user.press(await findButton(PAY_LABEL));

		await expectRoute("OrderStatus");
	});
});

describe("a cart that was submitted before the app started", () => {
	test("opens its order, even if the quote now fails", async () => {
		const api = createApiWithSubmittedOrder();
		api.failRoute("POST /orders/quote", { status: 409, code: "restaurant_unavailable" });
		const releaseLookup = api.holdRoute("GET /orders/{order_id}");
		await renderCheckout({ api, lines: [] });

		releaseLookup();

		await expectRoute("OrderStatus", { orderId: api.state.orders[0].id });
	});

	test("opens its order when a slow authorization finishes", async () => {
		const api = createApiWithSubmittedOrder({ state: "pending_payment", isActive: true });
		const [order] = api.state.orders;
		await renderCheckout({ api, lines: [] });
		await screen.findByText(/We couldn't confirm your payment/);

		order.state = "placed";
		api.events.publish({ type: "order", id: order.id });

		await expectRoute("OrderStatus", { orderId: order.id });
	});

	test("says that later edits were not ordered", async () => {
		await renderCheckout({ api: createApiWithSubmittedOrder(), lines: [GYOZA_LINE] });

		expect(await screen.findByText(/without the changes you made afterwards/)).toBeOnTheScreen();
	});

	test("keeps only the lines that were not ordered", async () => {
		const { user } = await renderCheckout({
			api: createApiWithSubmittedOrder(),
			lines: [GYOZA_LINE],
		});

		await user.press(await findButton("View that order"));

		await expectRoute("OrderStatus");
		expect(useCartStore.getState().lines).toMatchObject([GYOZA_LINE]);
	});

	test("keeps its unedited lines if the order was rejected", async () => {
		const api = createApiWithSubmittedOrder({ state: "rejected" });
		const { user } = await renderCheckout({ api, lines: [] });

		await user.press(await findButton("Continue with my cart"));

		await findButton(PAY_LABEL);
		expect(useCartStore.getState().lines).toMatchObject([RAMEN_LINE]);
	});

	test("keeps all of its edited lines if the order was rejected", async () => {
		const api = createApiWithSubmittedOrder({ state: "rejected" });
		const { user } = await renderCheckout({ api, lines: [GYOZA_LINE] });

		await user.press(await findButton("Continue with my cart"));

		await findButton(PAY_LABEL);
		expect(useCartStore.getState().lines).toMatchObject([RAMEN_LINE, GYOZA_LINE]);
	});
});
